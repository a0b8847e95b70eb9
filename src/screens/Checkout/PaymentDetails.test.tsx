import {screen} from '@testing-library/react-native';
import {mockPayment, paymentId} from '../../../jest/checkout';
import {renderScreen} from '../../../jest/renderScreen';
import {checkoutScreens} from './routes';

const order = {
  companyName: 'Kano Mills Ltd',
  lines: [{name: 'VIP', quantity: 2, unitPriceKobo: 5_000_00, amountKobo: 10_000_00}],
  discountKobo: 1_000_00,
  totalKobo: 9_000_00,
};

async function renderReceipt(amountKobo) {
  mockPayment({status: 'succeeded', kind: 'ticket', hostName: 'Tola Bankole', amountKobo, order});
  await renderScreen(checkoutScreens, 'Receipt', {paymentId});
  await screen.findByText('Seller');
}

test('the receipt of an order lists its company, lines and discount', async () => {
  await renderReceipt(order.totalKobo);

  for (const expected of ['Kano Mills Ltd', '2 × VIP', '₦5,000 each', '−₦1,000']) {
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
});

test.each([
  [4_000_00, 1],
  [order.totalKobo, 0],
])('a payment of %i kobo has %i rows for a part payment', async (amountKobo, expected) => {
  await renderReceipt(amountKobo);

  expect(screen.queryAllByText('This payment')).toHaveLength(expected);
});
