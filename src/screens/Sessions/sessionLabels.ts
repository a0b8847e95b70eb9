import type {SubEvent, SubEventSummary} from '../../api/subEvents';
import type {Choice} from '../../components/overlays/ChoiceSheet';
import {i18n} from '../../locales/i18n';
import {formatDateTime} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';
import {toPluralValues} from '../Guests/guestLabels';

/** Names the audience where that is exact, and otherwise counts the invited guests. */
export function describeAudience(subEvent: SubEvent): string {
  const {groupNames, tierIds, addedCount, excludedCount} = subEvent;
  if (subEvent.isForEveryone) {
    return excludedCount > 0
      ? i18n.t('sessions.audience.everyoneExcept', {total: formatCount(excludedCount)})
      : i18n.t('sessions.audience.everyone');
  }
  if (groupNames.length > 0 && tierIds.length + addedCount + excludedCount === 0) {
    return i18n.t('sessions.audience.groups', {count: groupNames.length, groupName: groupNames[0]});
  }
  return i18n.t('sessions.audience.guests', toPluralValues(subEvent.invitedCount));
}

export function convertSubEventToChoice({id, title, startAt, venue}: SubEventSummary): Choice {
  return {value: id, title, caption: joinDetails(formatDateTime(startAt), venue)};
}
