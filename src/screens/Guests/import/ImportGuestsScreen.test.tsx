import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../../jest/fixtures';
import {mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {guestScreens} from '../routes';

const event = buildEvent();
const importPath = `/events/${event.id}/guests/import`;
const blankRow = {
  phone: '',
  email: '',
  maxPartySize: 1,
  groupName: '',
  tableLabel: '',
  message: '',
};
const validRow = {...blankRow, rowNumber: 1, name: 'Mama Titi', status: 'valid'};
const invalidRow = {
  ...blankRow,
  rowNumber: 2,
  name: 'Musa Sani',
  status: 'invalid',
  message: 'Enter a full phone number.',
};

function renderImport(rows = [validRow, invalidRow], notes = []) {
  mockServer.onGet(`/events/${event.id}`).reply(200, event);
  mockServer.onPost(importPath).reply(200, {createdCount: 0, rows, notes});
  return renderScreen(guestScreens, 'ImportGuests', {eventId: event.id});
}

async function previewPastedText() {
  fireEvent.changeText(await screen.findByLabelText('Or paste a list'), 'Mama Titi');
  await pressButton('Preview list');
}

test('previews a chosen file with its notes', async () => {
  const {device} = await renderImport([validRow], ['Columns not imported: Age.']);
  device.pickers.pickDocument.mockResolvedValue({name: 'wedding.xlsx', formValue: 'content'});

  await pressButton('Choose a file');

  expect(await screen.findByText('wedding.xlsx')).toBeOnTheScreen();
  expect(screen.getByText('Columns not imported: Age.')).toBeOnTheScreen();
});

test('narrows the preview to the invalid rows and their causes', async () => {
  await renderImport();
  await previewPastedText();

  fireEvent.press(await screen.findByRole('radio', {name: /Invalid/}));

  expect(await screen.findByText('Enter a full phone number.')).toBeOnTheScreen();
  expect(screen.queryByText('Mama Titi')).toBeNull();
});

test('imports after the dry run and leaves the screen', async () => {
  const {navigation} = await renderImport();
  await previewPastedText();

  await pressButton('Add 1 guest');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  expect(mockServer.history.post.map(({params}) => params.dryRun)).toEqual([true, false]);
});

test('keeps the pasted text when no row can be added', async () => {
  await renderImport([invalidRow]);
  await previewPastedText();

  await pressButton('Try another list');

  expect(screen.getByDisplayValue('Mama Titi')).toBeOnTheScreen();
});

test('hardware back returns from the preview to the pasted text', async () => {
  const {navigation} = await renderImport();
  await previewPastedText();
  await screen.findByText('1 guest is ready to add');

  act(() => navigation.goBack());

  expect(screen.getByDisplayValue('Mama Titi')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('shows why a list cannot be read', async () => {
  await renderImport();
  const message = 'We found no guests here.';
  mockServer.onPost(importPath).reply(400, {code: 'invalid_input', message});

  await previewPastedText();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('keeps the preview when the import fails', async () => {
  await renderImport();
  await previewPastedText();
  await screen.findByText('1 guest is ready to add');
  mockServer.onPost(importPath).reply(503, {code: 'unavailable', message: 'Ariya is busy.'});

  await pressButton('Add 1 guest');

  expect(await screen.findByText('Ariya is busy.')).toBeOnTheScreen();
  expect(screen.getByText('Mama Titi')).toBeOnTheScreen();
});

test('asks before discarding pasted text', async () => {
  await renderImport();
  fireEvent.changeText(await screen.findByLabelText('Or paste a list'), 'Mama Titi');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
