import {buildEvent, treasurerAccess} from '../../../jest/fixtures';
import {buildShopOrder} from '../../../jest/shopFixtures';
import {getOrderActions, getShopActions} from './allowedActions';

function listAllowed(actions) {
  return Object.keys(actions).filter(name => actions[name]);
}

const unpaid = {paidKobo: 0, owedKobo: 90_000_00};

test.each([
  ['a treasurer', treasurerAccess, ['canShare', 'canAddOrder', 'canRemind']],
  ['a draft', {status: 'draft'}, ['canEditProducts']],
  ['an ended event', {status: 'ended'}, ['canEditProducts', 'canAddOrder', 'canRemind', 'canScan']],
  ['a cancelled event', {status: 'cancelled'}, []],
])('the shop’s actions for %s', (_name, event, expected) => {
  expect(listAllowed(getShopActions(buildEvent(event)))).toEqual(expected);
});

test.each([
  ['a treasurer cannot refund', treasurerAccess, {}, {canRefund: false}],
  ['a treasurer can cancel an unpaid order', treasurerAccess, unpaid, {canCancel: true}],
  ['an order with money cannot be cancelled', {}, {}, {canCancel: false}],
  [
    'a collected order cannot be cancelled',
    {},
    {...unpaid, collectedAt: '2027-01-06T10:00:00Z'},
    {canCancel: false},
  ],
  ['a disputed order cannot be refunded', {}, {disputedKobo: 60_000_00}, {canRefund: false}],
  ['a buyer without a contact cannot be reminded', {}, {buyerPhone: undefined}, {canRemind: false}],
  ['a cancelled event takes no payment', {status: 'cancelled'}, {}, {canRecordPayment: false}],
])('%s', (_name, event, order, expected) => {
  expect(getOrderActions(buildEvent(event), buildShopOrder(order))).toMatchObject(expected);
});

test('a cancelled order allows nothing', () => {
  const order = buildShopOrder({status: 'cancelled', paidKobo: 0, owedKobo: 0});

  expect(listAllowed(getOrderActions(buildEvent(), order))).toEqual([]);
});
