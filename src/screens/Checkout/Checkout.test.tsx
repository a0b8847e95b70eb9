import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  callbackUrl,
  cancelUrl,
  checkoutUrl,
  mockPayment,
  navigateWebView,
  paymentId,
  receiptUrl,
} from '../../../jest/checkout';
import {
  advanceTime,
  apiUrl,
  goOffline,
  pressButton,
  renderScreen,
} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {PendingPaymentBanner} from './PendingPaymentBanner';
import {checkoutScreens} from './routes';

const screens = (
  <>
    <Stack.Screen name="Home" component={PendingPaymentBanner} />
    {checkoutScreens}
  </>
);

function renderCheckout(payment) {
  mockPayment(payment);
  return renderScreen(screens, 'Checkout', {paymentId, checkoutUrl});
}

/** advanceTime would await each of the 7,000 animation frames. */
async function skipTwoMinutes() {
  await act(async () => jest.advanceTimersByTime(2 * 60 * 1000));
  await advanceTime(10);
}

async function restartAtHome({device, unmount}, delayMs = 0) {
  unmount();
  jest.setSystemTime(Date.now() + delayMs);
  await renderScreen(screens, 'Home', undefined, device);
  await advanceTime(10);
}

describe('Paystack’s page', () => {
  test.each([callbackUrl, 'https://standard.paystack.co/close'])('ends at %s', async url => {
    await renderCheckout();

    await navigateWebView(url);

    expect(screen.getByText('Checking payment…')).toBeOnTheScreen();
  });

  test.each([
    'https://bank.example.com/3ds',
    `https://bank.example.com/?next=${receiptUrl}/return`,
    'about:blank',
  ])('loads %s', async url => {
    await renderCheckout();

    expect(await navigateWebView(url)).toBe(true);
  });

  test.each([
    ['bankapp://pay?order=1', 'bankapp://pay?order=1'],
    ['https://joinzap.com/app/1', 'https://joinzap.com/app/1'],
    ['intent://pay?order=1#Intent;package=ng.bank;scheme=bankapp;end', 'bankapp://pay?order=1'],
  ])('hands %s to its app', async (url, expected) => {
    const {device} = await renderCheckout();

    await navigateWebView(url);

    expect(device.sharing.openUrl).toHaveBeenCalledWith(expected);
  });

  test.each(['file:///notes.txt', 'intent://notes#Intent;scheme=content;end'])(
    'blocks %s',
    async url => {
      const {device} = await renderCheckout();

      expect(await navigateWebView(url)).toBe(false);
      expect(device.sharing.openUrl).not.toHaveBeenCalled();
    },
  );

  test('says when a bank app is not installed', async () => {
    const {device} = await renderCheckout();
    device.sharing.openUrl.mockRejectedValue(new Error('no app handles the URL'));

    await navigateWebView('bankapp://pay');

    expect(screen.getByText(/couldn’t open that app/)).toBeOnTheScreen();
  });

  test('loads again after a failure', async () => {
    await renderCheckout();
    fireEvent(screen.getByTestId('web-view'), 'loadError');

    await pressButton('Retry');

    expect(screen.getByTestId('web-view')).toHaveProp('url', checkoutUrl);
  });

  test('keeps its state while the payer goes back and continues', async () => {
    const {navigation} = await renderCheckout();
    const webView = screen.getByTestId('web-view');

    await act(async () => navigation.goBack());
    await pressButton('Continue paying');

    expect(webView).toBeOnTheScreen();
  });

  test('closes when the payer returns from paying in a bank app', async () => {
    await renderCheckout({status: 'succeeded'});

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
  });

  test('is skipped for a free order', async () => {
    mockPayment({status: 'succeeded', kind: 'ticket', amountKobo: 0});

    const {externalRoutes} = await renderScreen(screens, 'Checkout', {
      paymentId,
      checkoutUrl: `${receiptUrl}/return`,
    });
    await advanceTime(10);

    expect(externalRoutes).toEqual([{name: 'TicketOrder', params: {paymentId}}]);
  });
});

describe('the outcome', () => {
  test('a spray leads to its notes once it is confirmed', async () => {
    const {externalRoutes} = await renderCheckout({kind: 'spray'});
    await navigateWebView(callbackUrl);

    mockPayment({kind: 'spray', status: 'succeeded'});
    await advanceTime(3000);

    expect(externalRoutes).toEqual([{name: 'ThrowNotes', params: {paymentId}}]);
  });

  test('a contribution offers its receipt', async () => {
    const {device} = await renderCheckout({status: 'succeeded'});
    await navigateWebView(callbackUrl);

    await pressButton('Open full receipt');

    expect(device.sharing.openUrl).toHaveBeenCalledWith(receiptUrl);
  });

  test('a payment pending for two minutes offers its permanent link', async () => {
    const {device} = await renderCheckout();
    await navigateWebView(callbackUrl);

    await skipTwoMinutes();
    await pressButton('Copy status link');

    expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
    expect(device.sharing.copyText).toHaveBeenCalledWith(receiptUrl);
  });

  test('"Not confirmed yet" finds a late success by itself', async () => {
    await renderCheckout();
    await navigateWebView(callbackUrl);
    await skipTwoMinutes();

    mockPayment({status: 'succeeded'});
    await advanceTime(16_000);

    expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  });

  test('a second attempt is checked before its decline is believed', async () => {
    await renderCheckout({status: 'failed'});
    await navigateWebView(cancelUrl);
    await pressButton('Try again');

    await navigateWebView(callbackUrl);
    expect(screen.getByText('Checking payment…')).toBeOnTheScreen();

    await advanceTime(7000);
    expect(screen.getByText('Payment declined')).toBeOnTheScreen();
  });

  test('"Check again" finds a late success', async () => {
    await renderCheckout();
    await navigateWebView(callbackUrl);
    await skipTwoMinutes();

    mockPayment({status: 'succeeded'});
    await pressButton('Check again');

    expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
  });

  test('a decline shows the bank’s reason', async () => {
    await renderCheckout({status: 'failed', declineReason: 'Insufficient Funds'});

    await navigateWebView(cancelUrl);

    expect(screen.getByText('Your bank said: “Insufficient Funds”')).toBeOnTheScreen();
  });

  test('an earlier decline is not shown for the next attempt', async () => {
    await renderCheckout({status: 'failed'});
    await navigateWebView(cancelUrl);
    await pressButton('Try again');
    await goOffline();

    await navigateWebView(callbackUrl);

    expect(screen.getByText('Checking payment…')).toBeOnTheScreen();
  });

  test('closing the page during a bank transfer keeps checking', async () => {
    await renderCheckout({isInProgress: true});

    await pressButton('Close');
    await screen.findByText('₦5,000');

    expect(screen.getByText('Checking payment…')).toBeOnTheScreen();
  });

  test('a checkout that its event no longer honours cannot be continued', async () => {
    await renderCheckout({checkoutUrl: undefined});

    await navigateWebView(cancelUrl);

    expect(screen.getByText(/no longer takes this payment/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Continue paying'})).toBeNull();
  });

  test('a ticket that sold out explains its refund', async () => {
    const refunds = [{amountKobo: 500_000, status: 'requested'}];
    await renderCheckout({status: 'succeeded', kind: 'ticket', refusalReason: 'sold_out', refunds});

    await navigateWebView(callbackUrl);

    expect(screen.getByText(/sold out before your payment arrived/)).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  test('Home resumes a payment whose outcome was not seen', async () => {
    await restartAtHome(await renderCheckout({status: 'succeeded'}));

    await pressButton('View payment');

    expect(await screen.findByText('Thank you!')).toBeOnTheScreen();
  });

  test.each([
    ['confirmed', callbackUrl, 'succeeded'],
    ['cancelled', cancelUrl, 'pending'],
  ])('Home omits a payment that the payer saw %s', async (_name, url, status) => {
    const app = await renderCheckout({status});
    await navigateWebView(url);

    await restartAtHome(app);

    expect(screen.queryByRole('button', {name: 'View payment'})).toBeNull();
  });

  test('Home omits a payment older than three days', async () => {
    await restartAtHome(await renderCheckout(), 4 * 24 * 60 * 60 * 1000);

    expect(screen.queryByRole('button', {name: 'View payment'})).toBeNull();
  });
});

describe('a returned transfer', () => {
  test('can be paid again on the same page', async () => {
    await renderCheckout({status: 'failed', returnReason: 'transfer_rejected'});
    await navigateWebView(cancelUrl);
    await screen.findByText('Your transfer was returned');

    await pressButton('Pay again');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  test('leads to a new payment when its charge was reversed', async () => {
    const originUrl = `${apiUrl}/s/abc`;
    mockPayment({status: 'failed', returnReason: 'charge_reversed', originUrl});
    const rendered = await renderScreen(screens, 'Checkout', {paymentId, checkoutUrl});
    await restartAtHome(rendered);
    await pressButton('View payment');

    await pressButton('Pay again');

    expect(rendered.device.sharing.openUrl).toHaveBeenCalledWith(originUrl);
  });
});
