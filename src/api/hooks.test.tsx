import {act, renderHook} from '@testing-library/react-native';
import {createFakeDevice} from '../../jest/fakeDevice';
import {advanceTime, apiUrl} from '../../jest/renderScreen';
import {AppProviders} from '../context/AppProviders';
import {ApiError} from './errors';
import {useApiMutation} from './hooks';

const timeoutError = new ApiError({code: 'timeout', message: 'Timeout.'});
const conflictError = new ApiError({code: 'sold_out', message: 'Sold out.'}, 409);

/** Sends one write per amount, of which the first ends with `firstError`, and counts distinct keys. */
async function countIdempotencyKeys(amounts, firstError) {
  const keys = [];
  const device = createFakeDevice();
  const sendWrite = async (_api, _amount, key) => {
    if (keys.push(key) === 1 && firstError) {
      throw firstError;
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

test('changed variables get a new key', async () => {
  expect(await countIdempotencyKeys([500, 1000], timeoutError)).toBe(2);
});

test('a retry after a 4xx response gets a new key', async () => {
  expect(await countIdempotencyKeys([500, 500], conflictError)).toBe(2);
});

test('a repeat after a success gets a new key', async () => {
  expect(await countIdempotencyKeys([500, 500])).toBe(2);
});
