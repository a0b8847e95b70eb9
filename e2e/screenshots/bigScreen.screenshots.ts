import {test} from '@playwright/test';
import {publicClient} from '../support/api';
import {getText, pressButton} from '../support/app';
import {openBigScreen, openBoard, projectorSize} from '../support/board';
import {payCheckout} from '../support/payments';
import {createRound, startRound} from '../support/rounds';
import {createSprayEvent, paySpray} from '../support/sprays';
import {openTransferAccount} from '../support/transfers';
import {captureScreen} from './capture';

test.slow();

/** Opens both big screens, and returns a function that captures them once they show `text`. */
async function openBigScreens(page, {host, event, config}) {
  await openBoard(page, host, event);
  await pressButton(page, 'Big screen');
  const projector = await page.context().newPage();
  await openBigScreen(projector, config);

  return async (name, text) => {
    for (const [prefix, screen] of Object.entries({app: page, web: projector})) {
      await screen.bringToFront();
      await getText(screen, text).last().waitFor();
      await captureScreen(screen, `${prefix}-big-screen-${name}`, [projectorSize]);
    }
  };
}

async function startNewRound({host, event}, title) {
  return startRound(host, event, await createRound(host, event, title));
}

function featureFund({host, event}, title, goalKobo) {
  const fund = {title, goalKobo, isFeatured: true, showsDirectAndPledged: true};
  return host.post(`/events/${event.id}/funds`, fund);
}

async function payContribution({config: {publicSlug}}, fund, gift) {
  await payCheckout(
    await publicClient.post('/contributions', {publicSlug, fundId: fund.id, ...gift}),
  );
}

test('a round with a transfer account', async ({page}) => {
  const wedding = await createSprayEvent();
  await openTransferAccount(wedding.host, wedding.event.id);
  const names = [
    'Chief (Dr) Mrs Fúnkẹ́ Adébáyọ̀',
    'Alhaji Ɗanjuma',
    'Chief (Dr) Mrs Amaka Okonkwo',
    'Emeka Okafor',
    'Unilag Crew',
    'Zainab Bello',
    'Ebiere Douglas',
    'Tola',
    'Ìfẹ́ & Kúnlé',
  ];
  for (const [index, displayName] of names.entries()) {
    await paySpray(wedding.config, {displayName, amountKobo: (10 - index) * 25_000_00});
  }
  await startNewRound(wedding, 'Mother of the bride');
  await paySpray(wedding.config, {
    displayName: 'Aunty Ngọzị',
    amountKobo: 50_000_00,
    message:
      'Mummy Yínká, you raised a queen and today all of Lagos can see it. Dance well, my dear! May this joy never leave your home. Ẹ kú oríire, ma!',
  });

  const captureBoth = await openBigScreens(page, wedding);
  await captureBoth('round', 'This round');
});

test('a launching in the calm style', async ({page}) => {
  const launching = await createSprayEvent({
    title: 'St Andrew’s Church Building Fund Launching',
    type: 'religious',
    themeColor: '#0A6E85',
    coverPattern: 'lace',
  });
  const captureBoth = await openBigScreens(page, launching);
  await captureBoth('calm-empty', 'Scan to give');

  const fund = await featureFund(launching, 'The new roof', 50_000_000_00);
  const names = [
    'Youth Fellowship',
    'The Choir',
    'Bro Sunday Etim',
    'Mrs Ngozi Eze',
    'Mothers’ Union',
    'Elder & Mrs Coker',
    'Women’s Guild',
    'Sir Emeka Nwosu',
    'Dr Bose Williams',
    'Deaconess Ajayi',
  ];
  for (const [index, displayName] of names.entries()) {
    const message = 'For the roof. To God be the glory for all He has done.';
    await payContribution(launching, fund, {
      displayName,
      message,
      amountKobo: (index + 1) * 900_000_00,
    });
  }
  await captureBoth('calm-fund', 'Deaconess Ajayi gave');
});

test('the longest texts in each arrangement', async ({page}) => {
  const wedding = await createSprayEvent({
    title:
      'The Traditional Wedding Ceremony of Oluwadamilola Adebanke Olaosebikan and Chukwuemeka Obi Nwachukwu',
    themeColor: '#9C1C47',
  });
  const {host, event, config} = wedding;
  const updateConfig = changes => host.patch(`/events/${event.id}/spray-config`, changes);
  await updateConfig({maxKobo: 100_000_000_00});
  for (const letter of 'ABCDEFGHJK') {
    const displayName = `Chief (Dr) Mrs Oluwadamilola Nwachukwu ${letter}`;
    await paySpray(config, {displayName, amountKobo: 100_000_000_00, message: 'W'.repeat(140)});
  }
  const captureBoth = await openBigScreens(page, wedding);
  await captureBoth('longest', 'Scan to spray');

  await openTransferAccount(host, event.id);
  const round = await startNewRound(
    wedding,
    'The friends and former classmates of the mother of the bride',
  );
  await captureBoth('longest-round', 'This round');

  await updateConfig({enabled: false});
  await captureBoth('longest-paused', 'Gifting is closed');

  await featureFund(
    wedding,
    'Furniture and appliances for our very first home in Abeokuta',
    999_999_999_00,
  );
  await captureBoth('longest-round-fund', 'Scan to give');

  await updateConfig({giftStyle: 'calm', hideAmounts: true});
  await captureBoth('longest-calm-private', 'of the goal');

  await host.post(`/events/${event.id}/rounds/${round.id}/end`);
  await updateConfig({hideAmounts: false, hideLeaderboard: true});
  await captureBoth('longest-no-leaderboard', '0% of ₦999,999,999');

  await host.post(`/events/${event.id}/cancel`);
  await captureBoth('longest-cancelled', 'Gifting is closed');
});
