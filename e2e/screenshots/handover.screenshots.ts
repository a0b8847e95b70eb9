import {test} from '@playwright/test';
import {createAccount, createHostedEvent} from '../support/api';
import {fillField, getText, openApp, openTile, pressButton} from '../support/app';
import {createSprayEvent, paySpray} from '../support/sprays';
import {addBankAccount} from '../support/wallet';
import {captureScreen, captureStates, longName, longTitle} from './capture';

async function offerEvent(host, event) {
  const recipient = await createAccount('Bísí Akin');
  await host.post(`/events/${event.id}/handover`, {phone: recipient.phone});
  return recipient;
}

test('offering an event', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  const recipient = await createAccount('Bísí Akin');
  await paySpray(config, {amountKobo: 578_800_00});
  await addBankAccount(host, event);

  await captureStates(page, 'handover', /\/events\/.*\/handover$/, async () => {
    await openTile(page, host, event, 'Staff');
    await pressButton(page, /^Hand over event/);
  });
  await pressButton(page, 'From contacts');
  await getText(page, 'When they accept').waitFor({state: 'hidden'});
  await captureScreen(page, 'handover-picked');
  await fillField(page, /^New host’s name/, 'Bísí Akin');
  await fillField(page, 'Phone number', recipient.phone.replace('+234', '0'));
  await pressButton(page, 'Send handover request');
  await captureScreen(page, 'handover-confirm');
  await pressButton(page, 'Yes, send');
  await getText(page, 'Waiting for them to accept').waitFor();
  await captureScreen(page, 'handover-pending');
  await recipient.post(`/events/${event.id}/handover/accept`);
  await getText(page, 'You’ve handed it over').waitFor();
  await captureScreen(page, 'handover-done');
});

test('accepting an event', async ({page}) => {
  const {host, event, config} = await createSprayEvent();
  await host.patch('/me', {displayName: 'Funke Adeyemi'});
  await paySpray(config, {amountKobo: 578_800_00});

  await openApp(page, await offerEvent(host, event));
  await getText(page, 'Funke Adeyemi is handing you').waitFor();
  await captureScreen(page, 'handover-home');
  await captureStates(page, 'handover-offer', /\/handover-offers\//, () =>
    pressButton(page, /is handing you/),
  );
  await pressButton(page, 'Accept event');
  await getText(page, 'You’re the host now').waitFor();
  await captureScreen(page, 'handover-accepted');
});

test('declining an event', async ({page}) => {
  const {host, event} = await createHostedEvent({title: longTitle});
  await host.patch('/me', {displayName: longName});

  await openApp(page, await offerEvent(host, event));
  await pressButton(page, /is handing you/);
  await getText(page, 'Become the host').waitFor();
  await captureScreen(page, 'handover-offer-long');
  await pressButton(page, 'Decline');
  await pressButton(page, 'Yes, decline');
  await getText(page, 'You declined this event').waitFor();
  await captureScreen(page, 'handover-declined');
});
