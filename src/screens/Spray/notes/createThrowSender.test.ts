import {ApiError, createConnectionError} from '../../../api/errors';
import {createThrowSender} from './createThrowSender';

beforeEach(() => jest.useFakeTimers());

test('sends the total after an outage of five minutes', async () => {
  const sendCount = jest.fn().mockRejectedValue(createConnectionError('unreachable'));
  createThrowSender(sendCount)(4);
  await jest.advanceTimersByTimeAsync(5 * 60 * 1000);

  sendCount.mockReset();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(sendCount.mock.calls).toEqual([[4]]);
});

test('does not repeat a total that the server refuses', async () => {
  const sendCount = jest
    .fn()
    .mockRejectedValue(new ApiError({code: 'gift_not_counted', message: ''}, 409));

  createThrowSender(sendCount)(4);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(sendCount).toHaveBeenCalledTimes(1);
});
