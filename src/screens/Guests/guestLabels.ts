import Check from 'lucide-react-native/icons/check';
import type {GuestSegment} from '../../api/guests';
import {noSubEventId, type SubEventSummary} from '../../api/subEvents';
import type {Schemas} from '../../api/types';
import type {StatusChipProps} from '../../components/indicators/StatusChip';
import type {Tone} from '../../constants/colors';
import {i18n} from '../../locales/i18n';
import {formatDate} from '../../utils/dates';
import {formatWeekday} from '../../utils/subEvents';
import {formatCount, joinDetails} from '../../utils/text';

const maxNamedSubEventCount = 3;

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
export function describeGuest(guest: Schemas['Guest'], subEvents: SubEventSummary[] = []): string {
  if (hasFailedInvitation(guest)) {
    return describeInvitation(guest);
  }
  if (isUnreachable(guest)) {
    return guest.inviteError;
  }
  if (guest.rsvp === 'invited') {
    return isAwaitingTicket(guest)
      ? i18n.t('guests.awaitingTicket')
      : joinDetails(
          describeInvitation(guest),
          formatTable(guest.tableLabel),
          describeSubEvents(guest, subEvents),
        );
  }
  if (guest.rsvp === 'declined' && guest.repliedAt && !guest.isRefunded) {
    return i18n.t('guests.replied', {date: formatDate(guest.repliedAt)});
  }
  return joinDetails(
    i18n.t('guests.party', {partySize: guest.partySize}),
    guest.ticketTierName,
    formatTable(guest.tableLabel),
    describeSubEvents(guest, subEvents),
  );
}

/** Returns "Fri, Sat" for the sub-events that the guest has not declined, or their titles where a weekday is ambiguous. */
function describeSubEvents(guest: Schemas['Guest'], subEvents: SubEventSummary[]): string {
  const replies = guest.subEventReplies;
  if (!replies) {
    return subEvents.length > 0 ? i18n.t('sessions.none') : '';
  }
  const attended = subEvents.filter(({id}) => replies[id] && replies[id] !== 'declined');
  if (attended.length > maxNamedSubEventCount) {
    return i18n.t('sessions.total', {total: attended.length});
  }
  const hasDistinctWeekdays =
    new Set(subEvents.map(({startAt}) => formatWeekday(startAt))).size === subEvents.length;
  return attended
    .map(({startAt, title}) => (hasDistinctWeekdays ? formatWeekday(startAt) : title))
    .join(', ');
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

/** Returns "Choir · Table 4 · Reception", or an empty string for the whole list. */
export function describeSegment(
  {groupName, tableLabel, subEventId}: GuestSegment,
  subEvents: SubEventSummary[] = [],
): string {
  const subEventTitle =
    subEvents.find(({id}) => id === subEventId)?.title ??
    i18n.t(subEventId === noSubEventId ? 'sessions.none' : 'sessions.unknown');
  return joinDetails(
    groupName === '' ? i18n.t('guests.segment.noGroup') : groupName,
    tableLabel === '' ? i18n.t('tables.unseated.title') : formatTable(tableLabel ?? ''),
    subEventId && subEventTitle,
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
