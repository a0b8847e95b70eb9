import {expect} from '@playwright/test';
import {toolsUrl} from './addresses';
import {createPhoneNumber} from './api';
import {reloadGuest} from './guests';

/** Returns a new number that the SMS gateway rejects. */
export async function createRefusedPhoneNumber() {
  const phone = createPhoneNumber();
  await fetch(`${toolsUrl}/refused-recipients?recipient=${encodeURIComponent(phone)}`, {
    method: 'PUT',
  });
  return phone;
}

/** Invites `guest` and waits for the outcome. */
export async function inviteGuest(host, guest, channel = 'sms') {
  await host.post(`/events/${guest.eventId}/invitations`, {guestIds: [guest.id], channel});
  await expect.poll(async () => (await reloadGuest(host, guest)).inviteStatus).not.toBe('queued');
}
