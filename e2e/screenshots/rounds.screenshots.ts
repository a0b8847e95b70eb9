import {test} from '@playwright/test';
import {getButton, getText, openTile, pressButton} from '../support/app';
import {createRound, markGiftRead, openMcPage, startRound} from '../support/rounds';
import {createSprayEvent, openSprayForm, paySpray} from '../support/sprays';
import {openTransferAccount, sendTransfer} from '../support/transfers';
import {captureScreen, captureStates, longName, longTitle} from './capture';

const message =
  'Mummy Yínká, you raised a queen and today all of Lagos can see it. Dance well, my dear! May this joy never leave your home. Ẹ kú oríire, ma!';

async function createEventWithRounds() {
  const {host, event, config} = await createSprayEvent();
  const accountNumber = await openTransferAccount(host, event.id);
  await startRound(host, event, await createRound(host, event, 'Couple’s first dance'));
  await paySpray(config, {amountKobo: 420_000_00});
  await startRound(host, event, await createRound(host, event, 'Mother of the bride'));
  await paySpray(config, {amountKobo: 50_000_00, displayName: 'Aunty Ngọzị', message});
  await paySpray(config, {
    amountKobo: 10_000_00,
    displayName: 'Zainab Bello',
    message: 'Allah ya sanya alheri!',
  });
  await sendTransfer(accountNumber, {amountKobo: 20_000_00, senderName: 'EMEKA OKAFOR'});
  await createRound(host, event, 'Friends of the couple');
  await createRound(host, event, 'Everybody');
  return {host, event, config};
}

test('rounds', async ({page}) => {
  const {host, event} = await createEventWithRounds();

  await openTile(page, host, event, 'Spray');
  await getButton(page, /^MC’s page/).hover();
  await captureScreen(page, 'rounds-setup-rows');
  await pressButton(page, /^Rounds/);
  await captureScreen(page, 'rounds');
  await pressButton(page, /^Couple’s first dance/);
  await captureScreen(page, 'rounds-finished');
  await pressButton(page, 'Close');
  await pressButton(page, 'MC’s page');
  await pressButton(page, 'Create the link');
  await captureScreen(page, 'rounds-mc-link');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add or edit');
  await captureScreen(page, 'rounds-edit');
  await getText(page, 'Everybody').click();
  await captureScreen(page, 'rounds-form');
});

test('rounds before the first is added', async ({page}) => {
  const {host, event} = await createSprayEvent();

  await captureStates(page, 'rounds-empty', /\/rounds\?/, async () => {
    await openTile(page, host, event, 'Spray');
    await pressButton(page, /^Rounds/);
  });
});

test('the active round on the spray pages', async ({page}) => {
  const {host, event, config} = await createEventWithRounds();

  await openSprayForm(page, host, event);
  await getText(page, 'Now dancing: Mother of the bride').waitFor();
  await captureScreen(page, 'rounds-spray');
  await page.goto(config.sprayUrl);
  await captureScreen(page, 'rounds-web-spray');
});

test('the MC’s page', async ({page, context}) => {
  const {host, event} = await createEventWithRounds();

  await openMcPage(page, host, event);
  await markGiftRead(page);
  await captureScreen(page, 'web-mc');
  await page.getByRole('link', {name: 'Switch'}).click();
  await captureScreen(page, 'web-mc-switch');
  await page.getByRole('link', {name: 'Close'}).click();
  await pressButton(page, 'Mark all of these read');
  await captureScreen(page, 'web-mc-empty');
  await context.setOffline(true);
  await page.getByRole('link', {name: /^Read/}).click();
  await page.getByRole('status').waitFor();
  await captureScreen(page, 'web-mc-read-offline');
});

test('long names and large amounts in the calm style', async ({page}) => {
  const {host, event, config} = await createSprayEvent({themeColor: '#0A6E85'});
  await host.patch(`/events/${event.id}/spray-config`, {maxKobo: 100_000_000_00});
  await startRound(host, event, await createRound(host, event, longTitle));
  await paySpray(config, {amountKobo: 99_999_999_50, displayName: longName, message});
  await openTile(page, host, event, 'Spray');
  await host.patch(`/events/${event.id}/spray-config`, {giftStyle: 'calm'});

  await pressButton(page, /^Rounds/);
  await getText(page, 'Now giving').waitFor();
  await captureScreen(page, 'rounds-long');
  await openMcPage(page, host, event);
  await captureScreen(page, 'web-mc-long');
});
