import {formatMessageDateTime} from './dates';

test('formats in West Africa Time, across midnight UTC', () => {
  expect(formatMessageDateTime('2027-02-13T23:30:00Z')).toMatch(/^Sun 14 Feb, 12:30 AM\sWAT$/);
});

test('only the first date calls Intl, where Hermes throws a native exception', () => {
  formatMessageDateTime('2027-02-13T13:00:00Z');
  const createFormat = jest.spyOn(global.Intl, 'DateTimeFormat');

  formatMessageDateTime('2027-02-14T13:00:00Z');

  expect(createFormat).toHaveBeenCalledTimes(0);
});
