import {engagement, reception} from '../../jest/subEventFixtures';
import {
  describeDays,
  describeDaysAndVenues,
  findCurrentSubEvent,
  formatDayRange,
} from './subEvents';

const subEvents = [engagement, reception];

test('two days are named, and a party past midnight adds none', () => {
  expect(describeDays(subEvents)).toBe('Friday and Saturday');
});

test('two venues are named by their areas', () => {
  expect(describeDaysAndVenues(subEvents)).toBe('13–14 Feb 2037 · Ikeja and Lekki');
});

test('a range across months names both', () => {
  expect(formatDayRange('2037-02-28T10:00:00Z', '2037-03-01T10:00:00Z')).toBe(
    '28 Feb – 1 Mar 2037',
  );
});

test.each([
  ['2037-02-01T00:00:00Z', 'Engagement'],
  ['2037-02-13T16:00:00Z', 'Engagement'],
  ['2037-02-14T09:00:00Z', 'Reception'],
])('the current sub-event at %s is %s', (now, expected) => {
  expect(findCurrentSubEvent(subEvents, Date.parse(now))?.title).toBe(expected);
});
