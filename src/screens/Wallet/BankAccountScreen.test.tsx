import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage, session} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../jest/renderScreen';
import {bankAccount, buildWallet} from '../../../jest/walletFixtures';
import {walletScreens} from './routes';

const accountPath = '/events/event-1/bank-account';

async function saveAccountWithStaleCode() {
  mockServer.onGet('/events/event-1').reply(200, buildEvent());
  mockServer.onGet('/events/event-1/wallet').reply(200, buildWallet({bankAccount: undefined}));
  mockServer.onGet('/banks').reply(200, buildPage([{id: 1, code: '50211', name: 'Kuda Bank'}]));
  mockServer.onPost(`${accountPath}/resolve`).reply(200, bankAccount);
  mockServer.onPut(accountPath).replyOnce(403, {code: 'verification_required', message: 'Stale.'});
  mockServer.onPut(accountPath).replyOnce(200, bankAccount);
  await renderScreen(walletScreens, 'BankAccount', {eventId: 'event-1'});
  await pressButton(/Choose your bank/);
  await pressButton(/Kuda Bank/);
  await advanceTime(1000);
  fireEvent.changeText(screen.getByLabelText('Account number'), '0123454821');
  await screen.findByText(bankAccount.accountName);
  await pressButton('Use this account');
}

async function enterCode() {
  mockServer.onPost('/auth/code').reply(204);
  await pressButton('Text me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await advanceTime(1000);
}

test('saves the account after a code to the host’s own phone', async () => {
  mockServer.onPost('/me/verification').reply(204);
  await saveAccountWithStaleCode();

  await enterCode();

  expect(await screen.findByText('Bank account saved')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/me/verification')).toEqual([
    {phone: session.user.phone, code: '123456'},
  ]);
  expect(getRequestBodies('put', accountPath)).toHaveLength(2);
});

test('shows a wrong code and does not save', async () => {
  const message = 'That code isn’t right.';
  mockServer
    .onPost('/me/verification')
    .reply(400, {code: 'invalid_input', message, fields: {code: message}});
  await saveAccountWithStaleCode();

  await enterCode();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getRequestBodies('put', accountPath)).toHaveLength(1);
});

test('says why a code could not be sent', async () => {
  mockServer.onPost('/auth/code').reply(429, {code: 'rate_limited', message: 'Wait 30 seconds.'});
  await saveAccountWithStaleCode();

  await pressButton('Text me a code');

  expect(await screen.findByText('Wait 30 seconds.')).toBeOnTheScreen();
});

test('keeps the typed account when the host closes the sheet', async () => {
  await saveAccountWithStaleCode();

  await pressButton('Close');
  await advanceTime(1000);

  expect(screen.getByDisplayValue('0123454821')).toBeOnTheScreen();
  expect(getRequestBodies('put', accountPath)).toHaveLength(1);
});
