import {expect, test} from '@playwright/test';
import {
  createAccount,
  createHostedEvent,
  createPhoneNumber,
  createStaff,
  waitForMessage,
} from './support/api';
import {
  fillField,
  getButton,
  getText,
  openApp,
  openDashboard,
  openTile,
  pressButton,
} from './support/app';
import {createPhone} from './support/phones';
import {createSprayEvent, paySpray} from './support/sprays';
import {addBankAccount} from './support/wallet';

test('a planner hands an event to a client who has no account yet', async ({page}) => {
  const {host: planner, event} = await createHostedEvent();
  await addBankAccount(planner, event);
  const clientPhone = createPhoneNumber();
  await openDashboard(page, planner, event);
  await pressButton(page, 'Event options');
  await pressButton(page, 'Hand over event');
  await fillField(page, 'Phone number', clientPhone.replace('+234', '0'));
  await pressButton(page, 'Send handover request');
  await pressButton(page, 'Yes, send');
  await expect(getText(page, 'Waiting for them to accept')).toBeVisible();

  await waitForMessage(clientPhone, /is handing you/);
  const clientPage = await createPhone(page);
  await openApp(clientPage, await createAccount('Bísí Akin', clientPhone));
  await pressButton(clientPage, /is handing you/);
  await pressButton(clientPage, 'Accept event');
  await pressButton(clientPage, 'Add a bank account');
  await expect(getText(clientPage, 'Where should we send your money?')).toBeVisible();

  await expect(getText(page, 'You’ve handed it over')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, /^Wallet/);
  await expect(getText(page, 'Only the host can withdraw.')).toBeVisible();
});

test('a treasurer reads the wallet and cannot withdraw', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await paySpray(config);

  await openTile(page, await createStaff(host, event, 'treasurer'), event, 'Wallet');

  await expect(getText(page, 'Tola')).toBeVisible();
  await expect(getButton(page, 'Withdraw')).toBeHidden();
});
