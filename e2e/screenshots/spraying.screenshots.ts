import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {fillField, getButton, getText, openTile, pressButton} from '../support/app';
import {openBoard} from '../support/board';
import {payInApp} from '../support/payments';
import {createSprayEvent, openSprayForm, paySpray} from '../support/sprays';
import {captureScreen, captureStates, longName, longTitle} from './capture';

const largeAmounts = {
  maxKobo: 100_000_000_00,
  presetsKobo: [1_000_00, 20_000_00, 100_000_00, 500_000_00, 5_000_000_00, 100_000_000_00],
};

async function createLargeEvent() {
  const {host, event} = await createSprayEvent({
    title: longTitle,
    themeColor: '#9C1C47',
    coverPattern: 'gele-fan',
  });
  return {host, event, config: await host.patch(`/events/${event.id}/spray-config`, largeAmounts)};
}

test('spray setup', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await paySpray(config, {amountKobo: 250_000_00});
  await paySpray(config, {amountKobo: 34_500_00});

  await captureStates(page, 'spray-setup', /spray-config/, () =>
    openTile(page, host, event, 'Spray'),
  );
  await pressButton(page, /^Preset amounts/);
  await captureScreen(page, 'spray-setup-amounts');
  await pressButton(page, 'Close');
  await pressButton(page, /^Projector link/);
  await captureScreen(page, 'spray-setup-projector');
  await pressButton(page, 'Close');
  await getButton(page, /^Replace a link/).hover();
  await captureScreen(page, 'spray-setup-privacy');
  await pressButton(page, /^Replace a link/);
  await pressButton(page, /^Replace the spray link/);
  await getText(page, 'Replace the spray link?').waitFor();
  await captureScreen(page, 'spray-setup-replace');
});

test('spraying in the app', async ({page}) => {
  const {host, event} = await createSprayEvent();

  await captureStates(page, 'spray', /spray-pages/, () => openSprayForm(page, host, event));
  await pressButton(page, 'Enter a custom amount');
  await fillField(page, 'Amount', '50');
  await captureScreen(page, 'spray-invalid');
  await page.getByRole('radio', {name: '₦5,000'}).click();
  await fillField(page, 'Name on the board', 'Tola');
  await fillField(page, 'Message', 'Dance well, my people!');
  await captureScreen(page, 'spray-filled');
  await pressButton(page, 'Pay ₦5,000');
  await captureStates(page, 'spray-notes', /\/notes$/, () => payInApp(page));
  await pressButton(page, 'Spray all');
  await page.getByTestId('flying-note').first().waitFor({state: 'detached'});
  await captureScreen(page, 'spray-notes-finished');
});

test('large amounts and closed gifting in the app', async ({page}) => {
  const {host, event} = await createLargeEvent();

  await openSprayForm(page, host, event);
  await getText(page, 'You’re spraying').waitFor();
  await captureScreen(page, 'spray-large');
  await host.patch(`/events/${event.id}/spray-config`, {enabled: false});
  await pressButton(page, /^Pay/);
  await getButton(page, 'Check again').waitFor();
  await captureScreen(page, 'spray-closed');
  await openTile(page, host, event, 'Spray');
  await captureScreen(page, 'spray-setup-paused');
});

test('spraying on the web', async ({page}) => {
  const {config} = await createSprayEvent();
  const {paymentId} = await paySpray(config, {amountKobo: 5_000_00});

  await page.goto(config.sprayUrl);
  await captureScreen(page, 'web-spray');
  await page.getByText('Enter a custom amount').click();
  await fillField(page, 'Amount', '50');
  await captureScreen(page, 'web-spray-invalid');
  await page.goto(`${serverUrl}/p/${paymentId}/notes`);
  await captureScreen(page, 'web-spray-notes');
  await pressButton(page, 'Spray all');
  await page.locator('.flying').first().waitFor({state: 'detached'});
  await captureScreen(page, 'web-spray-notes-finished');
});

test('large amounts, closed gifting and table cards on the web', async ({page}) => {
  const {host, event, config} = await createLargeEvent();
  const {paymentId} = await paySpray(config, {amountKobo: 100_000_000_00, displayName: longName});

  await page.goto(config.sprayUrl);
  await page.locator('label', {hasText: '₦100,000,000'}).click();
  await captureScreen(page, 'web-spray-large');
  await page.goto(`${serverUrl}/p/${paymentId}/notes`);
  await captureScreen(page, 'web-spray-notes-large');
  await host.patch(`/events/${event.id}/spray-config`, {enabled: false});
  await page.goto(config.sprayUrl);
  await captureScreen(page, 'web-spray-closed');
  await page.goto((await host.post(`/events/${event.id}/spray-config/table-cards`)).url);
  await captureScreen(page, 'web-table-cards', [{width: 794, height: 1180}]);
});

test('giving in the calm style', async ({page}) => {
  const {host, event, config} = await createSprayEvent({
    title: 'Harvest Thanksgiving',
    type: 'religious',
  });
  const {paymentId} = await paySpray(config);

  await openBoard(page, host, event);
  await getText(page, 'Tola gave').waitFor();
  await captureScreen(page, 'board-calm');
  await pressButton(page, 'Give now');
  await pressButton(page, 'Pay ₦1,000');
  await payInApp(page);
  await getButton(page, 'Give again').waitFor();
  await captureScreen(page, 'spray-calm-thanks');

  await page.goto(config.sprayUrl);
  await captureScreen(page, 'web-spray-calm');
  await page.goto(`${serverUrl}/p/${paymentId}/notes`);
  await captureScreen(page, 'web-spray-calm-thanks');
});
