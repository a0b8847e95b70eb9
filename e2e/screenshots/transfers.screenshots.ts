import {test} from '@playwright/test';
import {previewUrl} from '../support/addresses';
import {getText, openTile, pressButton} from '../support/app';
import {createSprayEvent, openSprayForm} from '../support/sprays';
import {openTransferAccount} from '../support/transfers';
import {captureScreen, longTitle} from './capture';

async function createEventWithAccount(overrides = {}) {
  const created = await createSprayEvent(overrides);
  await openTransferAccount(created.host, created.event.id);
  const fund = await created.host.post(`/events/${created.event.id}/funds`, {
    title: 'Our first home',
    goalKobo: 1_500_000_00,
  });
  return {...created, fund};
}

test('the transfer card', async ({page}) => {
  const {host, event} = await createSprayEvent();
  const transferSwitch = page.getByRole('switch', {name: 'Spray by bank transfer'});
  const captureCard = async (name, text) => {
    await getText(page, text).waitFor();
    await page.setViewportSize({width: 320, height: 568});
    await getText(page, 'Spray by bank transfer').evaluate(title => title.scrollIntoView());
    await captureScreen(page, `transfer-card-${name}`);
  };

  await openTile(page, host, event, 'Spray');
  await captureCard('off', /^Get an account number/);
  await transferSwitch.click();
  await captureCard('bank-account', 'Add your bank account first');
  await pressButton(page, 'Cancel');
  await openTransferAccount(host, event.id);
  await captureCard('on', 'Wema Bank');
  await transferSwitch.click();
  await captureCard('hidden', 'Close this number');

  // The fake Paystack answers at once and refuses nothing, so these two states are served here.
  let json = {enabled: true, status: 'creating', hideSenderNames: false, isDelayed: false};
  await page.route(/transfer-account$/, route => route.fulfill({json}));
  await transferSwitch.click();
  await captureCard('creating', 'Creating your account number…');
  const failureReason = 'Paystack hasn’t approved account numbers for Ariya yet.';
  json = {...json, enabled: false, status: 'failed', failureReason};
  await captureCard('failed', failureReason);
});

test('the transfer tab in the app', async ({page}) => {
  const {host, event} = await createEventWithAccount();
  const selectTab = () => page.getByRole('tab', {name: 'Bank transfer'}).click();

  await openSprayForm(page, host, event);
  await captureScreen(page, 'transfer-tab-checkout');
  await selectTab();
  await captureScreen(page, 'transfer-tab');
  await pressButton(page, /^Funds & Registry/);
  await pressButton(page, /^Contribute/);
  await selectTab();
  await captureScreen(page, 'transfer-tab-fund');
});

test('the transfer tab and table cards on the web', async ({page}) => {
  const {host, event, config, fund} = await createEventWithAccount({title: longTitle});

  await page.goto(config.sprayUrl);
  await captureScreen(page, 'web-transfer-tab-checkout');
  await getText(page, 'Bank transfer').click();
  await captureScreen(page, 'web-transfer-tab');
  await page.goto(`${config.sprayUrl}/funds/${fund.id}`);
  await getText(page, 'Bank transfer').click();
  await captureScreen(page, 'web-transfer-tab-fund');
  await page.goto((await host.post(`/events/${event.id}/spray-config/table-cards`)).url);
  await captureScreen(page, 'web-table-cards-transfer', [{width: 794, height: 1180}]);
});

test('a transfer from the preview’s panel', async ({page}) => {
  await page.goto(previewUrl);
  await page.getByLabel('Account', {exact: true}).selectOption('9000000000');
  await pressButton(page, 'Send a transfer');
  await getText(page, /^Sent as/).waitFor();
  await captureScreen(page, 'panel-transfer', [{width: 1280, height: 1300}]);
});
