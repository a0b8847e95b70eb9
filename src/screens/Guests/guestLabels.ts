import Check from 'lucide-react-native/icons/check';
import type {GuestSegment} from '../../api/guests';
import type {Schemas} from '../../api/types';
import type {StatusChipProps} from '../../components/indicators/StatusChip';
import type {Tone} from '../../constants/colors';
import {i18n} from '../../locales/i18n';
import {formatDate} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';

const replyTones: Record<Schemas['Rsvp'], Tone> = {
  invited: 'warning',
  pending_request: 'brand',
  accepted: 'info',
  declined: 'neutral',
  rejected: 'neutral',
};

export function getGuestChip(guest: Schemas['Guest']): StatusChipProps {
  if (guest.isRefunded) {
    return {label: i18n.t('guests.statuses.refunded'), tone: 'neutral'};
  }
  if (guest.checkedInAt) {
    return getCheckInChip(guest);
  }
  if (isUnreachable(guest)) {
    return {label: i18n.t('guests.statuses.unreachable'), tone: 'neutral'};
  }
  const status = isAwaitingTicket(guest) ? 'approved' : guest.rsvp;
  return {label: i18n.t(`guests.statuses.${status}`), tone: replyTones[guest.rsvp]};
}

function getCheckInChip(guest: Schemas['Guest']): StatusChipProps {
  const {admittedCount} = guest;
  const passSize = guest.rsvp === 'invited' ? guest.maxPartySize : guest.partySize;
  return admittedCount < passSize
    ? {label: i18n.t('guests.statuses.partlyCheckedIn', {admittedCount, passSize}), tone: 'warning'}
    : {label: i18n.t('guests.statuses.checkedIn'), tone: 'success', icon: Check};
}

/** Returns the line under a guest's name: what the host most needs to know in their state. */
export function describeGuest(guest: Schemas['Guest']): string {
  if (hasFailedInvitation(guest)) {
    return describeInvitation(guest);
  }
  if (isUnreachable(guest)) {
    return guest.inviteError;
  }
  if (guest.rsvp === 'invited') {
    return isAwaitingTicket(guest)
      ? i18n.t('guests.awaitingTicket')
      : joinDetails(describeInvitation(guest), formatTable(guest.tableLabel));
  }
  if (guest.rsvp === 'declined' && guest.repliedAt && !guest.isRefunded) {
    return i18n.t('guests.replied', {date: formatDate(guest.repliedAt)});
  }
  return joinDetails(
    i18n.t('guests.party', {partySize: guest.partySize}),
    guest.ticketTierName,
    formatTable(guest.tableLabel),
  );
}

export function describeInvitation(guest: Schemas['Guest']): string {
  return i18n.t(`guests.invite.${guest.inviteStatus}`, {
    channel: i18n.t(`guests.channels.${guest.inviteChannel ?? 'sms'}`),
    date: guest.inviteSentAt ? formatDate(guest.inviteSentAt) : '',
  });
}

/** Formats "12" as "Table 12". A name such as "High table" stays as it is. */
export function formatTable(tableLabel: string): string {
  return /^[a-z]?\d+[a-z]?$|^[a-z]$/i.test(tableLabel)
    ? i18n.t('guests.tableNumber', {tableLabel})
    : tableLabel;
}

/** Returns "Choir · Table 4", or an empty string for the whole list. */
export function describeSegment({groupName, tableLabel}: GuestSegment): string {
  return joinDetails(
    groupName === '' ? i18n.t('guests.segment.noGroup') : groupName,
    tableLabel === '' ? i18n.t('tables.unseated.title') : formatTable(tableLabel ?? ''),
  );
}

/** Returns the values of a plural string: `count` selects the form and `total` is shown. */
export function toPluralValues(count: number) {
  return {count, total: formatCount(count)};
}

export function hasFailedInvitation(guest: Schemas['Guest']): boolean {
  return guest.inviteStatus === 'failed' && isAwaitingReply(guest);
}

/** A reply or a check-in matters more than what became of the invitation. */
export function isAwaitingReply(guest: Schemas['Guest']): boolean {
  return guest.rsvp === 'invited' && !guest.checkedInAt;
}

function isUnreachable(guest: Schemas['Guest']): guest is Schemas['Guest'] & {inviteError: string} {
  return (
    guest.inviteStatus === 'not_sent' && guest.inviteError !== undefined && isAwaitingReply(guest)
  );
}

function isAwaitingTicket(guest: Schemas['Guest']): boolean {
  return guest.needsTicket && guest.rsvp === 'invited';
}
