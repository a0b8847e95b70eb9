import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {nextSaturday} from 'date-fns/nextSaturday';
import {startOfDay} from 'date-fns/startOfDay';
import {
  convertToDayOffset,
  convertToOffsets,
  type EventDetails,
} from '../../../api/relativeSchedule';
import type {Schemas} from '../../../api/types';
import {themeColors} from '../../../constants/themes';
import type {EventValues} from '../../../navigation/types';
import {convertToWat} from '../../../utils/dates';

const defaultStartHour = 14;
const defaultEndHour = 21;

const patternsByType: Partial<Record<Schemas['EventType'], Schemas['CoverPattern']>> = {
  religious: 'lace',
  fundraiser: 'lace',
  conference: 'pinstripe',
  corporate: 'pinstripe',
};

export function getDefaultPattern(type: Schemas['EventType']): Schemas['CoverPattern'] {
  return patternsByType[type] ?? 'gele-fan';
}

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
    hostedBy: '',
    replyBy: null,
    livestreamUrl: '',
    schedule: [],
    coverImageId: '',
    coverUrl: '',
    coverWidth: 0,
    coverHeight: 0,
    coverPattern: getDefaultPattern('wedding'),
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
    hostedBy: event.hostedBy ?? '',
    replyBy: event.replyBy ? convertToDayOffset(event.replyBy, event.startAt) : null,
    livestreamUrl: event.livestreamUrl ?? '',
    schedule: convertToOffsets(event.schedule, event.startAt),
    coverImageId: event.coverImageId ?? '',
    coverUrl: event.coverUrl ?? '',
    coverWidth: event.coverWidth ?? 0,
    coverHeight: event.coverHeight ?? 0,
    coverPattern: event.coverPattern,
    themeColor: event.themeColor,
    visibility: event.visibility,
    requireApproval: event.requireApproval,
  };
}

export function convertToInput(values: EventValues): EventDetails {
  const input: EventDetails & Partial<EventValues> = {...values};
  delete input.coverUrl;
  delete input.coverWidth;
  delete input.coverHeight;
  return input;
}
