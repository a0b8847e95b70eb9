import {act, screen} from '@testing-library/react-native';
import {mockServer} from './mockServer';
import {advanceTime, apiUrl} from './renderScreen';

export const paymentId = 'payment-1';
export const checkoutUrl = 'https://checkout.example.com/abc';
export const receiptUrl = `${apiUrl}/p/${paymentId}`;
export const callbackUrl = `${receiptUrl}/return?trxref=A&reference=A`;
export const cancelUrl = `${receiptUrl}/cancel`;

export function buildPayment(overrides = {}) {
  return {
    id: paymentId,
    status: 'pending',
    amountKobo: 500_000,
    kind: 'contribution',
    eventTitle: 'Ọláyínká & Ṣẹ́gun',
    providerRef: 'A',
    receiptUrl,
    checkoutUrl,
    isInProgress: false,
    refunds: [],
    createdAt: '2027-01-09T15:00:00Z',
    ...overrides,
  };
}

export function mockPayment(overrides = {}) {
  mockServer.onGet(`/payments/${paymentId}`).reply(200, buildPayment(overrides));
}

/** Returns whether the WebView may load `url`. */
export async function navigateWebView(url) {
  const isAllowed = await act(async () => screen.getByTestId('web-view').props.shouldLoadUrl(url));
  await advanceTime(10);
  return isAllowed;
}
