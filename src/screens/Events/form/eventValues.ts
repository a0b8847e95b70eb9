import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {nextSaturday} from 'date-fns/nextSaturday';
import {startOfDay} from 'date-fns/startOfDay';
import {convertToOffsets, type EventDetails} from '../../../api/relativeSchedule';
import type {Schemas} from '../../../api/types';
import {themeColors} from '../../../constants/themes';
import type {EventValues} from '../../../navigation/types';
import {convertToWat} from '../../../utils/dates';

const defaultStartHour = 14;
const defaultEndHour = 21;

/** Returns a private event on the first Saturday afternoon that is more than a week away. */
export function createDefaultValues(): EventValues {
  const day = startOfDay(nextSaturday(addDays(convertToWat(Date.now()), 7))).getTime();
  return {
    title: '',
    type: 'wedding',
    startAt: addHours(day, defaultStartHour).toISOString(),
    endAt: addHours(day, defaultEndHour).toISOString(),
    venue: '',
    description: '',
    invitationMessage: '',
    schedule: [],
    coverImageId: '',
    coverUrl: '',
    coverPattern: 'gele-fan',
    themeColor: themeColors.plum,
    visibility: 'private',
    requireApproval: false,
  };
}

export function convertToValues(event: Schemas['Event']): EventValues {
  return {
    title: event.title,
    type: event.type,
    startAt: event.startAt,
    endAt: event.endAt,
    venue: event.venue,
    description: event.description,
    invitationMessage: event.invitationMessage,
    schedule: convertToOffsets(event.schedule, event.startAt),
    coverImageId: event.coverImageId ?? '',
    coverUrl: event.coverUrl ?? '',
    coverPattern: event.coverPattern,
    themeColor: event.themeColor,
    visibility: event.visibility,
    requireApproval: event.requireApproval,
  };
}

export function convertToInput(values: EventValues): EventDetails {
  const input: EventDetails & {coverUrl?: string} = {...values};
  delete input.coverUrl;
  return input;
}
