import {reorderItems} from 'react-native-reorderable-list';
import type {Schemas} from '../../../api/types';

type Schedule = Schemas['ScheduleItem'][];

export function sortSchedule(schedule: Schedule): Schedule {
  return [...schedule].sort((left, right) => Date.parse(left.time) - Date.parse(right.time));
}

/** Moves an item, and gives each item the time of its new index, so the times stay ascending. */
export function moveScheduleItem(schedule: Schedule, fromIndex: number, toIndex: number): Schedule {
  const times = sortSchedule(schedule).map(item => item.time);
  return reorderItems(schedule, fromIndex, toIndex).map((item, index) => ({
    ...item,
    time: times[index] ?? item.time,
  }));
}
