import {fillField, openTile, pressButton} from './app';
import {payOnWeb} from './payments';
import {createSprayEvent} from './sprays';

export function createPledge(host, event, overrides = {}) {
  const input = {displayName: 'Ọ̀túnba Bánkọ́lé', amountKobo: 500_000_00, ...overrides};
  return host.post(`/events/${event.id}/pledges`, input);
}

/** Returns a calm event whose one fund shows its direct gifts and pledges. */
export async function createLaunching() {
  const launching = await createSprayEvent({
    title: 'St Andrew’s Church Building Fund Launching',
    type: 'religious',
    themeColor: '#0A6E85',
    coverPattern: 'lace',
  });
  const fund = await launching.host.post(`/events/${launching.event.id}/funds`, {
    title: 'The new roof',
    goalKobo: 50_000_000_00,
    showsDirectAndPledged: true,
  });
  return {...launching, fund};
}

export async function openPledges(page, account, event) {
  await openTile(page, account, event, 'Gift book');
  await pressButton(page, /^Pledges/);
}

/** Pays `amount`, as typed, and returns on the receipt. */
export async function payPledge(page, pledge, amount) {
  await page.goto(pledge.payUrl);
  await fillField(page, 'Or enter an amount', amount);
  await pressButton(page, 'Pay');
  await payOnWeb(page);
  await page.getByRole('link', {name: 'Back to your pledge'}).waitFor();
}
