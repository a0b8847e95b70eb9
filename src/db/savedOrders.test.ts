import {buildBuyerOrder} from '../../jest/shoppingFixtures';
import {mergeSavedOrder} from './savedOrders';

function buildSaved(token, status, keys = [token]) {
  return {copy: buildBuyerOrder({token, status}), keys, updatedAt: 1};
}

test('a newer copy keeps the payment ids of the one that it replaces', () => {
  const previous = buildSaved('token', 'owing', ['token', 'payment-1']);

  const actual = mergeSavedOrder([previous], buildSaved('token', 'paid'));

  expect(actual).toEqual([buildSaved('token', 'paid', ['token', 'payment-1'])]);
});

test('the oldest finished order is dropped, and never an open one', () => {
  const finished = Array.from({length: 10}, (_, index) => buildSaved(`old-${index}`, 'collected'));
  const open = buildSaved('open', 'paid');
  const added = buildSaved('new', 'cancelled');

  const actual = mergeSavedOrder([...finished, open], added);

  expect(actual).toEqual([added, ...finished.slice(0, 9), open]);
});
