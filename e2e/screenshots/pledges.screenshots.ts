import {test} from '@playwright/test';
import {getButton, getText, openTile, pressButton} from '../support/app';
import {openBigScreen, openBoard, projectorSize} from '../support/board';
import {createLaunching, createPledge, openPledges, payPledge} from '../support/pledges';
import {createRound, startRound} from '../support/rounds';
import {openAsInvitedGuest} from '../support/tickets';
import {openTransferAccount} from '../support/transfers';
import {captureScreen, captureStates, longName} from './capture';

test.slow();

const dayMs = 24 * 60 * 60 * 1000;

async function createPledgedLaunching(page) {
  const launching = await createLaunching();
  const {host, event, fund} = launching;
  const addPledge = (displayName, amountKobo, dueDayOffset) =>
    createPledge(host, event, {
      displayName,
      amountKobo,
      fundId: fund.id,
      phone: '08055550119',
      dueAt: new Date(Date.now() + dueDayOffset * dayMs).toISOString(),
    });
  const recordCheque = ({id}, amountKobo) =>
    host.post(`/events/${event.id}/recorded-gifts`, {method: 'cheque', pledgeId: id, amountKobo});

  await addPledge(longName, 500_000_00, -2);
  await recordCheque(await addPledge('Women’s Guild', 3_500_000_00, 30), 3_500_000_00);
  const pledge = await addPledge('Elder & Mrs Coker', 27_750_000_00, 60);
  await recordCheque(pledge, 5_750_000_00);
  await payPledge(page, pledge, '10,000,000');
  return {...launching, pledge};
}

test('pledges', async ({page}) => {
  const {host, event} = await createPledgedLaunching(page);

  await captureStates(page, 'pledges', /\/pledges\?/, () => openPledges(page, host, event));
  await pressButton(page, 'Record a pledge');
  await captureScreen(page, 'pledge-form');
  await pressButton(page, 'Close');
  await pressButton(page, /Elder & Mrs Coker.*Left to pay/);
  await captureScreen(page, 'pledge');
  await pressButton(page, 'Send');
  await getButton(page, 'Remind on WhatsApp now').hover();
  await captureScreen(page, 'pledge-reminded');
  await pressButton(page, 'Record a payment');
  await captureScreen(page, 'pledge-payment');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Write off the rest');
  await pressButton(page, 'Write off');
  await captureScreen(page, 'pledge-written-off');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit pledge');
  await captureScreen(page, 'pledge-edit');
});

test('the pages of a launching', async ({page}) => {
  const {host, event, config, pledge} = await createPledgedLaunching(page);

  await page.goto(pledge.payUrl);
  await page.reload();
  await captureScreen(page, 'web-pledge');
  await page.goto(config.sprayUrl);
  await captureScreen(page, 'web-lead-fund');
  await page.goto((await host.post(`/events/${event.id}/guests`, {name: 'Tola'})).inviteUrl);
  await page.getByRole('link', {name: 'Give to this fund'}).hover();
  await captureScreen(page, 'web-invitation-lead-fund');
  await openAsInvitedGuest(page, host, event, 'Give to this fund');
  await captureScreen(page, 'lead-fund');
  await pressButton(page, 'Back');
  await captureScreen(page, 'invitation-lead-fund');
});

test('a fund’s three amounts for its host', async ({page}) => {
  const {host, event} = await createPledgedLaunching(page);
  await host.post(`/events/${event.id}/funds`, {title: 'Choir robes', goalKobo: 800_000_00});

  await openTile(page, host, event, 'Funds & Registry');
  await captureScreen(page, 'fund-three-amounts');
  await pressButton(page, /The new roof$/);
  await captureScreen(page, 'fund-three-amounts-form');
});

test('a fund’s three amounts on the board and both big screens', async ({page, context}) => {
  const {host, event, config} = await createPledgedLaunching(page);
  const projector = await context.newPage();
  async function captureBoth(name, text) {
    for (const [prefix, screen] of Object.entries({app: page, web: projector})) {
      await screen.bringToFront();
      await getText(screen, text).last().waitFor();
      await captureScreen(screen, `${prefix}-big-screen-${name}`, [projectorSize]);
    }
  }
  await openBigScreen(projector, config);
  await openBoard(page, host, event);
  await captureScreen(page, 'board-three-amounts');
  await pressButton(page, 'Big screen');
  await captureBoth('three-amounts', 'Still pledged');

  await openTransferAccount(host, event.id);
  await startRound(host, event, await createRound(host, event, 'The Women’s Guild'));
  await captureBoth('three-amounts-round', 'This round');
});
