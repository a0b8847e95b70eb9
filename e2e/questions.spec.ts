import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {serverUrl} from './support/addresses';
import {createAccount, createHostedEvent, createPhoneNumber, waitForCode} from './support/api';
import {fillField, getButton, getText, openApp, openTile, pressButton} from './support/app';
import {addGuest, listGuests} from './support/guests';
import {payOnWeb} from './support/payments';
import {
  chooseOnWeb,
  createMealQuestion,
  createSongQuestion,
  mealPrompt,
  songPrompt,
} from './support/questions';
import {createTier} from './support/tickets';

async function createEventWithQuestions() {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const meal = await createMealQuestion(host, event);
  await createSongQuestion(host, event);
  const listMeals = async () =>
    (await listGuests(host, event)).map(guest => guest.answers?.[meal.id]);
  return {host, event, listMeals};
}

function waitForPass(page) {
  return page
    .getByRole('img', {name: /QR pass/})
    .first()
    .waitFor();
}

test('a host asks a question, and its answer outlasts its removal', async ({page, browser}) => {
  const {host, event} = await createHostedEvent();
  const account = await createAccount('Chiamaka Nwosu');
  await addGuest(host, event, {phone: account.phone});
  await openTile(page, host, event, 'Questions');
  await pressButton(page, 'Add question');
  await fillField(page, 'Question', mealPrompt);
  await fillField(page, 'Choice 1', 'Jollof rice');
  await fillField(page, 'Choice 2', 'Amala');
  await pressButton(page, 'Save');
  await getText(page, 'No answers yet').waitFor();

  const guestPage = await browser.newPage();
  await openApp(guestPage, account);
  await pressButton(guestPage, /^Reply to/);
  await guestPage.getByRole('radio', {name: 'Amala'}).click();
  await pressButton(guestPage, 'Accept');
  await expect(getButton(page, /^Amala/)).toContainText('1 guest');

  await pressButton(page, /^Edit “/);
  await pressButton(page, 'Remove');
  await getText(page, 'Stop asking this?').waitFor();
  await pressButton(page, 'Remove');
  await getButton(page, 'Ask again').waitFor();
  await pressButton(page, /^Amala/);

  await expect(getText(page, 'Chiamaka Nwosu')).toBeVisible();
});

test('an invitation with questions is accessible', async ({page}) => {
  const {host, event} = await createEventWithQuestions();

  await page.goto((await addGuest(host, event)).inviteUrl);

  await expectAccessible(page);
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('a guest accepts with the Enter key, and changes an answer', async ({page}) => {
    const {host, event, listMeals} = await createEventWithQuestions();
    await page.goto((await addGuest(host, event)).inviteUrl);
    await chooseOnWeb(page, 'Amala');
    await page.getByLabel(songPrompt).press('Enter');
    await waitForPass(page);

    await page.getByText('Your answers').click();
    await chooseOnWeb(page, 'Pounded yam');
    await pressButton(page, 'Save answers');

    await expect.poll(listMeals).toEqual(['Pounded yam']);
  });

  test('a guest declines without answering', async ({page}) => {
    const {host, event} = await createEventWithQuestions();
    await page.goto((await addGuest(host, event)).inviteUrl);

    await pressButton(page, 'Decline');

    await expect(page.getByText('You declined')).toBeVisible();
  });

  test('a guest answers on an invite link', async ({page}) => {
    const {host, event, listMeals} = await createEventWithQuestions();
    await page.goto((await host.get(`/events/${event.id}/invite-links`)).items[0].url);

    await page.getByLabel('Your name').fill('Hauwa Yakubu');
    await page.getByLabel('Phone number').fill(createPhoneNumber());
    await chooseOnWeb(page, 'Amala');
    await pressButton(page, 'Accept');

    await waitForPass(page);
    expect(await listMeals()).toEqual(['Amala']);
  });

  test('a request to attend keeps its answers across the code', async ({page}) => {
    const {event, listMeals} = await createEventWithQuestions();
    const phone = createPhoneNumber();
    await page.goto(`${serverUrl}/e/${event.id}/request`);

    await fillField(page, 'Your name', 'Hauwa Yakubu');
    await chooseOnWeb(page, 'Amala');
    await fillField(page, 'Your phone number or email address', phone);
    await pressButton(page, 'Send code');
    await page.getByLabel(/^The code/).fill(await waitForCode(phone));
    await pressButton(page, 'Request to attend');

    await waitForPass(page);
    expect(await listMeals()).toEqual(['Amala']);
  });

  test('a buyer answers for each ticket holder', async ({page}) => {
    const {host, event, listMeals} = await createEventWithQuestions();
    const tier = await createTier(host, event);
    const getTicket = number => page.getByRole('group', {name: `Ticket ${number}`});
    await page.goto(`${serverUrl}/e/${event.id}/tickets/${tier.id}?quantity=2`);
    await fillField(page, 'Your name', 'Emeka Okafor');
    await fillField(page, 'Phone number', createPhoneNumber());
    await page.getByRole('textbox', {name: 'Ticket 2'}).fill('Zainab Bello');
    await chooseOnWeb(getTicket(1), 'Amala');
    await pressButton(page, 'Pay ₦10,000');
    await expect(getTicket(2).getByRole('alert')).toContainText('Please answer');

    await chooseOnWeb(getTicket(2), 'Jollof rice');
    await pressButton(page, 'Pay ₦10,000');
    await payOnWeb(page);

    await expect.poll(listMeals).toEqual(['Amala', 'Jollof rice']);
  });
});
