import {expect} from '@playwright/test';
import {getButton, getText, pressButton} from './app';
import {addAcceptedGuest} from './guests';
import {createGateEvent} from './scanner';

const hourMs = 60 * 60 * 1000;

/** Returns a family engagement, and a reception on the next day. `guest` is invited to both. */
export async function createTwoDayWedding() {
  const gateEvent = await createGateEvent({groupName: 'Family'});
  const {host, event} = gateEvent;
  const receptionStartMs = Date.parse(event.startAt);
  const addCheckpoint = input => host.post(`/events/${event.id}/checkpoints`, input);
  return {
    ...gateEvent,
    friend: await addAcceptedGuest(host, event, {
      name: 'Emeka Obi',
      groupName: 'Friends',
      maxPartySize: 1,
    }),
    engagement: await host.post(`/events/${event.id}/sub-events`, {
      title: 'Engagement',
      originalTitle: 'Reception',
      venue: 'Ayọ̀ Hall, Ikeja',
      startAt: new Date(receptionStartMs - 24 * hourMs),
      endAt: new Date(receptionStartMs - 20 * hourMs),
      groupNames: ['Family'],
    }),
    food: await addCheckpoint({name: 'Food', kind: 'per_person'}),
    souvenir: await addCheckpoint({name: 'Souvenir', kind: 'per_party'}),
    lounge: await addCheckpoint({name: 'VIP lounge', kind: 're_entry', groupNames: ['Family']}),
  };
}

export async function expectCheckpoint(page, name) {
  await expect(getButton(page, new RegExp(`^Scanning for ${name}`))).toBeVisible();
}

/** First waits for the last pass to leave the camera, which would read it for the new checkpoint. */
export async function chooseCheckpoint(page, name) {
  await expect(page.getByLabel('Presented code')).toBeHidden();
  await pressButton(page, /^Scanning for/);
  await page.getByRole('radio', {name: new RegExp(`^${name}`)}).click();
  await expect(getText(page, 'Scan for')).toBeHidden();
  await expectCheckpoint(page, name);
}
