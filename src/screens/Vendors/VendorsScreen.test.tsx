import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {vendorScreens} from './routes';

const eventId = buildEvent().id;
const vendorsPath = `/events/${eventId}/vendors`;
const vendorPath = `${vendorsPath}/vendor-1`;

function buildVendor(overrides = {}) {
  return {
    id: 'vendor-1',
    eventId,
    name: 'DJ Kọ́lá',
    category: 'Music',
    contact: '0803 123 4567',
    phone: '+2348031234567',
    assignment: 'Reception',
    ...overrides,
  };
}

function renderVendors(vendors, event = buildEvent(), totals = {}) {
  mockServer.onGet(`/events/${eventId}`).reply(200, event);
  mockServer.onGet(vendorsPath).reply(200, buildPage(vendors));
  mockServer
    .onGet(`${vendorsPath}/totals`)
    .reply(200, {vendorCount: vendors.length, arrivedCount: 0, ...totals});
  return renderScreen(vendorScreens, 'Vendors', {eventId});
}

test('groups vendors under one heading per category', async () => {
  await renderVendors([buildVendor(), buildVendor({id: 'vendor-2', name: 'Àyàn Drummers'})]);

  expect(await screen.findByRole('heading', {name: 'Music · 2'})).toBeOnTheScreen();
});

test('calls a vendor', async () => {
  const {device} = await renderVendors([buildVendor()]);

  await pressButton('Call DJ Kọ́lá');

  expect(device.sharing.openUrl).toHaveBeenCalledWith('tel:+2348031234567');
});

test('shows a failed undo although its sheet has closed', async () => {
  await renderVendors([buildVendor({arrivedAt: '2037-02-14T12:25:00Z'})]);
  mockServer
    .onDelete(`${vendorPath}/arrival`)
    .reply(503, {code: 'unavailable', message: 'Ariya is busy.'});

  await pressButton(/DJ Kọ́lá/);
  await pressButton(/Undo arrival/);

  expect(await screen.findByText('Ariya is busy.')).toBeOnTheScreen();
});

test('sends an overpayment again after a confirmation', async () => {
  await renderVendors([buildVendor()]);
  mockServer
    .onPost(vendorsPath)
    .reply(409, {code: 'overpayment', message: 'That is more than the fee.'});

  await pressButton('Add vendor');
  fireEvent.changeText(screen.getByLabelText('Paid so far'), '500k');
  await pressButton('Save');
  await pressButton('Yes, save');

  await waitFor(() =>
    expect(getRequestBodies('post', vendorsPath)).toMatchObject([
      {paidKobo: 500_000_00, confirmOverpayment: false},
      {paidKobo: 500_000_00, confirmOverpayment: true},
    ]),
  );
});

test('refuses an ambiguous fee before sending it', async () => {
  await renderVendors([buildVendor()]);

  await pressButton('Add vendor');
  fireEvent.changeText(screen.getByLabelText('Agreed fee'), '450.000');
  await pressButton('Save');

  expect(await screen.findByText(/ambiguous/)).toBeOnTheScreen();
  expect(mockServer.history.post).toHaveLength(0);
});

test('a vendor manager can mark arrivals but not add vendors', async () => {
  await renderVendors(
    [buildVendor()],
    buildEvent({role: 'vendor_manager', permissions: ['view_event', 'mark_vendors']}),
  );

  expect(await screen.findByRole('button', {name: 'Mark DJ Kọ́lá arrived'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: 'Add vendor'})).toBeNull();
});

test('filters vendors offline', async () => {
  await renderVendors([
    buildVendor(),
    buildVendor({id: 'vendor-2', name: 'Àyàn Drummers', arrivedAt: '2037-02-14T12:25:00Z'}),
  ]);
  await screen.findByText('DJ Kọ́lá');
  await goOffline();

  fireEvent.press(screen.getByRole('radio', {name: /Arrived/}));

  expect(await screen.findByText('Àyàn Drummers')).toBeOnTheScreen();
  expect(screen.queryByText('DJ Kọ́lá')).toBeNull();
});

test('shows a debt beside another vendor’s overpayment', async () => {
  await renderVendors([buildVendor()], buildEvent(), {
    feeKobo: 300_00,
    paidKobo: 300_00,
    owedKobo: 200_00,
  });

  expect(await screen.findByText('₦300 paid · ₦200 still owed')).toBeOnTheScreen();
});

test('shows a deposit without a fee', async () => {
  await renderVendors([buildVendor({feeKobo: 0, paidKobo: 500_00})]);

  expect(await screen.findByText('₦500 paid, no fee agreed yet')).toBeOnTheScreen();
});
