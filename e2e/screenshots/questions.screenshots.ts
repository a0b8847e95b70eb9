import {test} from '@playwright/test';
import {createAccount, createHostedEvent} from '../support/api';
import {getButton, openApp, openTile, pressButton} from '../support/app';
import {addAcceptedGuest, addGuest, updateGuest} from '../support/guests';
import {
  chooseOnWeb,
  createMealQuestion,
  createSongQuestion,
  songPrompt,
} from '../support/questions';
import {createTier} from '../support/tickets';
import {captureScreen, captureStates, longName} from './capture';

test('the host’s questions', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await captureStates(page, 'questions-empty', /answer-totals$/, () =>
    openTile(page, host, event, 'Questions'),
  );

  const meal = await createMealQuestion(host, event);
  const song = await createSongQuestion(host, event);
  for (const [name, maxPartySize, answers] of [
    [longName, 3, {[meal.id]: 'Jollof rice', [song.id]: 'Anything by King Sunny Adé, played loud'}],
    ['Hauwa Yakubu', 1, {[meal.id]: 'Jollof rice', [song.id]: 'Sweet Mother'}],
    ['Bassey Etim', 1, {[meal.id]: 'Amala'}],
  ]) {
    await updateGuest(host, await addAcceptedGuest(host, event, {name, maxPartySize}), {answers});
  }
  await page.getByText('3 guests answered').waitFor();
  await captureScreen(page, 'questions');
  await pressButton(page, /^Edit “What/);
  await captureScreen(page, 'questions-form');
  await pressButton(page, 'Close');
  await pressButton(page, /^Read answers/);
  await captureScreen(page, 'questions-answers');
  await openTile(page, host, event, 'Guests');
  await pressButton(page, /Hauwa Yakubu/);
  await captureScreen(page, 'questions-on-guest');
});

test('answering in the app', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const account = await createAccount('Chiamaka Nwosu');
  await addGuest(host, event, {phone: account.phone, maxPartySize: 2});
  await createMealQuestion(host, event);
  await createTier(host, event);
  await openApp(page, account);
  await pressButton(page, /^Reply to/);
  await page.getByRole('radio', {name: 'Jollof rice'}).click();
  await captureScreen(page, 'questions-reply');

  await createSongQuestion(host, event);
  await pressButton(page, 'Accept');
  await page.getByRole('img', {name: /QR pass/}).waitFor();
  await pressButton(page, /^(Back|Close)$/);
  await getButton(page, /^Tickets/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'questions-own-answers');
  await pressButton(page, 'Answer questions');
  await captureScreen(page, 'questions-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Tickets/);
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', {name: songPrompt}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'questions-order');
});

test('answering on the web', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addGuest(host, event, {maxPartySize: 2});
  await createMealQuestion(host, event);
  await createSongQuestion(host, event);
  await page.goto((await host.get(`/events/${event.id}/invite-links`)).items[0].url);
  await getButton(page, 'Accept').scrollIntoViewIfNeeded();
  await captureScreen(page, 'questions-web-link');
  await page.goto(guest.inviteUrl);
  await chooseOnWeb(page, 'Jollof rice');
  await captureScreen(page, 'questions-web-reply');
  await pressButton(page, 'Accept');
  await page.getByText('Your answers').click();
  await getButton(page, 'Save answers').scrollIntoViewIfNeeded();
  await captureScreen(page, 'questions-web-own-answers');

  const tier = await createTier(host, event);
  await page.goto(`${guest.inviteUrl}/tickets/${tier.id}`);
  await chooseOnWeb(page, 'Amala');
  await captureScreen(page, 'questions-web-order');
});
