import {act, renderHook} from '@testing-library/react-native';
import {createFakeDevice} from '../../jest/fakeDevice';
import {advanceTime, apiUrl} from '../../jest/renderScreen';
import {AppProviders} from '../context/AppProviders';
import {ApiError} from './errors';
import {useApiMutation} from './hooks';

const timeoutError = new ApiError({code: 'timeout', message: 'Timeout.'});
const conflictError = new ApiError({code: 'sold_out', message: 'Sold out.'}, 409);

/** Sends one write per amount, of which the first ones end with `errors`, and counts distinct keys. */
async function countIdempotencyKeys(amounts, ...errors) {
  const keys = [];
  const device = createFakeDevice();
  const sendWrite = async (_api, _amount, key) => {
    keys.push(key);
    if (errors.length > 0) {
      throw errors.shift();
    }
  };
  const {result} = renderHook(() => useApiMutation(sendWrite), {
    wrapper: props => <AppProviders deviceServices={device} apiUrl={apiUrl} {...props} />,
  });
  await advanceTime(0);
  for (const amount of amounts) {
    await act(() => result.current.mutateAsync(amount).catch(() => {}));
  }
  return new Set(keys).size;
}

test('a retry after a timeout reuses the idempotency key', async () => {
  expect(await countIdempotencyKeys([500, 500], timeoutError)).toBe(1);
});

test.each([403, 429])('a %i after a timeout keeps the idempotency key', async status => {
  const refusal = new ApiError({code: 'refused', message: 'Not now.'}, status);

  expect(await countIdempotencyKeys([500, 500, 500], timeoutError, refusal)).toBe(1);
});

test('changed variables get a new key', async () => {
  expect(await countIdempotencyKeys([500, 1000], timeoutError)).toBe(2);
});

test('a retry after a conflict gets a new key', async () => {
  expect(await countIdempotencyKeys([500, 500], conflictError)).toBe(2);
});

test('a repeat after a success gets a new key', async () => {
  expect(await countIdempotencyKeys([500, 500])).toBe(2);
});
