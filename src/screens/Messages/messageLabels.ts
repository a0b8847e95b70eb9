import type {GuestSegment} from '../../api/guests';
import type {SubEventSummary} from '../../api/subEvents';
import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';
import {joinDetails} from '../../utils/text';
import {describeSegment} from '../Guests/guestLabels';

type Target = GuestSegment & {audience?: Schemas['AnnouncementAudience']};

/** Returns "Choir · Accepted". Only a queue of invitations has no `audience`. */
export function describeAudience(target: Target, subEvents: SubEventSummary[]): string {
  const segment = describeSegment(target, subEvents);
  if (target.audience === 'all' && segment !== '') {
    return segment;
  }
  return joinDetails(
    segment,
    i18n.t(
      target.audience ? `messages.audiences.${target.audience}` : 'messages.queue.invitations',
    ),
  );
}
