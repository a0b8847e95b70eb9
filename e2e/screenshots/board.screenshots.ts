import {test} from '@playwright/test';
import {publicClient} from '../support/api';
import {getText, pressButton} from '../support/app';
import {openBigScreen, openBoard, projectorSize} from '../support/board';
import {payCheckout} from '../support/payments';
import {createSprayEvent, paySpray} from '../support/sprays';
import {captureScreen, captureStates, longName, longTitle} from './capture';

const landscapePhoneSizes = [
  {width: 568, height: 320},
  {width: 844, height: 390},
];
const longMessage =
  'Ẹ kú oríire o! May your home be full of laughter, your pots never run dry, and your love outlast every aso-ebi that we bought for today.';

const sampleGifts = [
  ['Ìfẹ́ & Kúnlé', 20_000],
  ['Tola', 20_000],
  ['Ebiere Douglas', 30_000],
  ['Zainab Bello', 30_000],
  ['Unilag Crew', 50_000],
  ['Emeka Okafor', 60_000],
  ['Mummy Fúnkẹ́', 85_000],
  ['Alhaji Ɗanjuma', 120_000],
  ['Aunty Ngọzị', 100_000],
  ['', 453_500],
  ['Chief Adébáyọ̀', 250_000, 'Ẹ kú oríire o!'],
  ['Aunty Ngọzị', 50_000, 'Ekele! Ọ ga-adị mma.'],
  ['', 1000],
  ['Zainab Bello', 10_000, 'Allah ya sanya alheri!'],
  ['Tola', 5000, 'Dance well, my people!'],
];

test.slow();

/** Captures the board, the app's big screen and the projector's page in the same state. */
async function captureBoards(page, config, name) {
  await captureScreen(page, `board-${name}`);
  await captureBigScreens(page, config, `big-screen-${name}`);
}

async function captureBigScreens(page, config, name) {
  await pressButton(page, 'Big screen');
  await getText(page, 'Ariya').waitFor();
  await captureScreen(page, name, landscapePhoneSizes);
  await pressButton(page, 'Close big screen');

  const projector = await page.context().newPage();
  await openBigScreen(projector, config);
  await captureScreen(projector, name, [projectorSize]);
  await projector.close();
}

test('a busy board', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  for (const [displayName, naira, message] of sampleGifts) {
    await paySpray(config, {displayName, amountKobo: naira * 100, message});
  }

  await captureStates(page, 'board', /\/board$/, () => openBoard(page, host, event));
  await page.getByRole('tab', {name: 'Top sprayers'}).click();
  await captureScreen(page, 'board-leaderboard');
  await captureBigScreens(page, config, 'big-screen');

  await host.patch(`/events/${event.id}/spray-config`, {hideAmounts: true, hideLeaderboard: true});
  await getText(page, 'Amounts are private').waitFor();
  await captureBoards(page, config, 'private');
});

test('a board with no gift, then one, then closed', async ({page}) => {
  const {host, event, config} = await createSprayEvent({themeColor: '#0C7552'});
  await openBoard(page, host, event);
  await getText(page, 'No gifts yet').waitFor();
  await captureBoards(page, config, 'empty');

  await page.setViewportSize({width: 390, height: 844});
  await getText(page, 'No gifts yet').waitFor();
  await paySpray(config);
  await getText(page, 'Tola sprayed').waitFor();
  await captureScreen(page, 'board-highlight', [page.viewportSize()]);

  await host.patch(`/events/${event.id}/spray-config`, {enabled: false});
  await getText(page, 'Gifting is closed').waitFor();
  await captureBoards(page, config, 'closed');
});

test('long names and nine-digit totals, then a fund', async ({page}) => {
  const {host, event, config} = await createSprayEvent({title: longTitle, themeColor: '#9C1C47'});
  await host.patch(`/events/${event.id}/spray-config`, {maxKobo: 100_000_000_00});
  const gift = {displayName: `${longName} Jr.`, message: longMessage, amountKobo: 61_728_394_00};
  await paySpray(config, gift);
  await paySpray(config, gift);
  await openBoard(page, host, event);
  await getText(page, 'from 2 sprays').waitFor();
  await captureBoards(page, config, 'long');

  const fund = await host.post(`/events/${event.id}/funds`, {
    title: 'Our first home',
    goalKobo: 1_500_000_00,
    isFeatured: true,
  });
  const contribution = {
    ...gift,
    publicSlug: config.publicSlug,
    fundId: fund.id,
    amountKobo: 900_000_00,
  };
  await payCheckout(await publicClient.post('/contributions', contribution));
  await captureBigScreens(page, config, 'big-screen-fund');
});

test('hiding a gift and a name', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await paySpray(config, {displayName: longName, message: longMessage, amountKobo: 250_000_00});
  await paySpray(config, {displayName: 'Heckler', message: 'He should have married me'});
  await openBoard(page, host, event);

  await pressButton(page, 'Hide the name and message of Heckler');
  await paySpray(config);
  await getText(page, '1 new gift').waitFor();
  await captureScreen(page, 'board-hidden');

  await page.getByRole('tab', {name: 'Top sprayers'}).click();
  await pressButton(page, 'Hide Tola and all of their gifts');
  await getText(page, 'Hidden names').waitFor();
  await captureScreen(page, 'board-hidden-name');
  await pressButton(page, /^Hidden names/);
  await captureScreen(page, 'board-hidden-names');
});
