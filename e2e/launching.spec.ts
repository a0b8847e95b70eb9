import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {createAccount, createHostedEvent, createPhoneNumber} from './support/api';
import {
  fillField,
  getSharedText,
  getText,
  openApp,
  openDashboard,
  pressButton,
} from './support/app';
import {countPrintedPages, openClosingAccount} from './support/closingAccount';
import {listGifts, openGiftBook, recordGift} from './support/giftBook';
import {addAcceptedGuest, addGuest} from './support/guests';
import {openLinkInApp} from './support/inviteLinks';
import {payInApp, payOnWeb} from './support/payments';
import {createLaunching, payPledge} from './support/pledges';

test('a launching runs from its first pledge to the printed account', async ({page, browser}) => {
  test.slow();
  const {host, event} = await createLaunching();
  const eventPath = `/events/${event.id}`;
  const pledgePhone = createPhoneNumber();
  const guest = await addGuest(host, event, {phone: createPhoneNumber()});
  const giverPage = await browser.newPage();

  await test.step('a pledge comes from the floor', async () => {
    await openGiftBook(page, host, event);
    await pressButton(page, 'Record a gift');
    await getText(page, 'Pledge').click();
    await fillField(page, 'Amount pledged', '1000000');
    await fillField(page, 'From', 'Sir Emeka Obi');
    await fillField(page, /^Phone/, pledgePhone);
    await pressButton(page, 'Save and next');
    await getText(page, /^Saved: Sir Emeka Obi/).waitFor();
  });

  await test.step('an envelope is recorded', async () => {
    await page.getByRole('radio', {name: 'Cash'}).click();
    await fillField(page, 'Amount', '20000');
    await fillField(page, 'From', 'Mrs Bello');
    await pressButton(page, 'Save and close');
    await getText(page, 'Thank givers').waitFor();
  });

  await test.step('the pledge is paid in part, by its link and by cheque', async () => {
    const [pledge] = (await host.get(`${eventPath}/pledges`)).items;
    await payPledge(giverPage, pledge, '200,000');
    await recordGift(host, event, {method: 'cheque', amountKobo: 500_000_00, pledgeId: pledge.id});
  });

  await test.step('a guest gives from their invitation', async () => {
    await giverPage.goto(guest.inviteUrl);
    await giverPage.getByRole('link', {name: 'Give to this fund'}).click();
    await fillField(giverPage, 'Or enter an amount', '50,000');
    await pressButton(giverPage, /^(Pay|Contribute|Give)/);
    await payOnWeb(giverPage);
    await giverPage.getByRole('heading', {name: 'Thank you!'}).waitFor();
    await expect(getText(giverPage, 'The new roof')).toBeVisible();
    await giverPage.close();
  });

  await test.step('the host thanks the givers on their own numbers', async () => {
    await host.post(`${eventPath}/start`);
    await host.post(`${eventPath}/end`);
    await openDashboard(page, host, event);
    await pressButton(page, 'Start: Send thank-yous');
    for (const {name, phone} of [{name: 'Sir Emeka Obi', phone: pledgePhone}, guest]) {
      await pressButton(page, `Open in WhatsApp for ${name}`);
      await expect.poll(() => getSharedText(page)).toContain(`wa.me/${phone.slice(1)}?text=Dear`);
    }
    await expect(getText(page, '2 of 3 thanked')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('the account is printed', async () => {
    const account = await openClosingAccount(page, 'Open: Closing account');
    const getCells = label => account.getByRole('row', {name: label}).getByRole('cell');
    await expect(getCells('The new roof')).toHaveText([
      '₦250,000',
      '₦20,000',
      '–',
      '₦500,000',
      '₦770,000',
    ]);
    await expect(getCells('Left in the wallet')).toHaveText(['₦244,150']);
    await expect(account.getByText('₦300,000 still pledged')).toBeVisible();
    await expectAccessible(account);
    expect(await countPrintedPages(account)).toBe(1);
  });
});

test('a gift from a personal link in the app is tied to that link’s guest', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addAcceptedGuest(host, event);
  await openApp(page, await createAccount('Tola'));
  await openLinkInApp(page, {url: guest.inviteUrl});

  await pressButton(page, /^Spray/);
  await getText(page, '₦1,000').first().click();
  await pressButton(page, /^Pay ₦/);
  await payInApp(page);

  await expect.poll(() => listGifts(host, event)).toMatchObject([{guestId: guest.id}]);
});

test('a gift’s row thanks its giver through WhatsApp’s chooser', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await recordGift(host, event);
  await openGiftBook(page, host, event);

  await pressButton(page, /Mrs Bello/);
  await pressButton(page, /^Thank on WhatsApp/);

  await expect.poll(() => getSharedText(page)).toContain('wa.me/?text=Dear%20Mrs%20Bello');
});
