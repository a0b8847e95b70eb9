import {test} from '@playwright/test';
import {createHostedEvent} from '../support/api';
import {getButton, openTile, pressButton} from '../support/app';
import {captureScreen, captureStates, longName, nineDigitKobo} from './capture';

const vendors = [
  {
    name: 'Ṣọlá’s Small Chops',
    category: 'Catering',
    assignment: 'Puff-puff and suya stand',
    feeKobo: 450_000_00,
    paidKobo: 225_000_00,
  },
  {
    name: longName,
    category: 'Catering',
    assignment: 'Jollof, amala and asun',
    feeKobo: nineDigitKobo,
    paidKobo: 100_000_000_00,
  },
  {
    name: 'Àyàn Drummers',
    category: 'Music',
    assignment: 'Couple’s entrance',
    feeKobo: 350_000_00,
    paidKobo: 350_000_00,
  },
];

test('vendor list', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const path = `/events/${event.id}/vendors`;
  for (const [index, vendor] of vendors.entries()) {
    const {id} = await host.post(path, {...vendor, contact: '0803 555 0200'});
    if (index > 0) {
      await host.put(`${path}/${id}/arrival`);
    }
  }

  await captureStates(page, 'vendors', /\/vendors/, () => openTile(page, host, event, 'Vendors'));
  await pressButton(page, /Àyàn Drummers/);
  await captureScreen(page, 'vendors-actions');
  await pressButton(page, 'Edit vendor');
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'vendors-edit');
});

test('a deposit and an overpayment', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const amounts = [{}, {feeKobo: 0, paidKobo: 50_000_00}, {paidKobo: 600_000_00}];
  for (const [index, vendor] of vendors.entries()) {
    await host.post(`/events/${event.id}/vendors`, {
      ...vendor,
      ...amounts[index],
      confirmOverpayment: true,
    });
  }

  await openTile(page, host, event, 'Vendors');
  await getButton(page, 'Mark Àyàn Drummers arrived').waitFor();
  await captureScreen(page, 'vendors-overpaid');
});

test('no vendors', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await openTile(page, host, event, 'Vendors');
  await captureScreen(page, 'vendors-empty');
});
