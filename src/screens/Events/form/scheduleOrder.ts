import {reorderItems} from 'react-native-reorderable-list';
import type {Schemas} from '../../../api/types';

type Schedule = Schemas['ScheduleItem'][];

export function sortSchedule(schedule: Schedule): Schedule {
  return [...schedule].sort((left, right) => Date.parse(left.time) - Date.parse(right.time));
}

/** Moves an item, and gives each item the time and sub-event of its new index, so the times stay ascending. */
export function moveScheduleItem(schedule: Schedule, fromIndex: number, toIndex: number): Schedule {
  const slots = sortSchedule(schedule);
  return reorderItems(schedule, fromIndex, toIndex).map((item, index) => ({
    ...(slots[index] ?? item),
    label: item.label,
  }));
}

/** Finds `previous` by its value, because another person's edit can change its index or remove it. */
export function replaceScheduleItem(
  schedule: Schedule,
  previous: Schemas['ScheduleItem'],
  replacements: Schedule,
): Schedule {
  const index = schedule.findIndex(
    ({label, time}) => label === previous.label && time === previous.time,
  );
  const items = [...schedule];
  items.splice(index === -1 ? items.length : index, 1, ...replacements);
  return sortSchedule(items);
}
