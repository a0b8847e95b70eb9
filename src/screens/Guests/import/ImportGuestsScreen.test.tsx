import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../../jest/fixtures';
import {mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {guestScreens} from '../routes';

const event = buildEvent();
const importPath = `/events/${event.id}/guests/import`;

function buildRow(key, name, status, overrides = {}) {
  const details = {phone: '', email: '', maxPartySize: 1, groupName: '', tableLabel: '', note: ''};
  return {...details, key, rowNumber: 1, name, status, message: '', ...overrides};
}

function buildColumn(label, field, overrides = {}) {
  return {
    key: label,
    label,
    field,
    samples: ['x'],
    sheetNames: ['Bride'],
    isUncertain: false,
    ...overrides,
  };
}

function buildPreview(rows, overrides = {}) {
  const counts = {createdCount: 0, updatedCount: 0};
  return {...counts, rows, sheets: [], columns: [], notes: [], reviewToken: 'first', ...overrides};
}

const newRow = buildRow('a', 'Mama Titi', 'valid');
const invalidRow = buildRow('b', 'Musa Sani', 'invalid', {
  phone: '0805 555 01',
  invalidField: 'phone',
  message: 'Enter a full phone number.',
});
const match = {guestId: 'guest-1', name: 'Chief Olu Akinwande', isRemoved: false, changes: []};
const similarRow = buildRow('c', 'Chief & Mrs Akinwande', 'possible_duplicate', {match});
const workbookPreview = buildPreview([newRow], {
  sheets: [
    {name: 'Bride', rowCount: 1, isSelected: true},
    {name: 'Groom', rowCount: 4, isSelected: false},
  ],
  columns: [
    buildColumn('Full name', 'name', {sheetNames: ['Bride', 'Groom']}),
    buildColumn('No.', 'party_size', {isUncertain: true}),
    buildColumn('Town', 'ignored', {sheetNames: ['Groom']}),
  ],
});

function renderImport(preview) {
  mockServer.onGet(`/events/${event.id}`).reply(200, event);
  mockServer.onPost(importPath).reply(200, preview);
  return renderScreen(guestScreens, 'ImportGuests', {eventId: event.id});
}

async function previewPastedText() {
  fireEvent.changeText(await screen.findByLabelText('Or paste a list'), 'Mama Titi');
  await pressButton('Preview list');
}

async function openReview(rows) {
  const rendered = await renderImport(buildPreview(rows));
  await previewPastedText();
  await screen.findByText('Review changes');
  return rendered;
}

async function openMapping() {
  const {device} = await renderImport(workbookPreview);
  device.pickers.pickDocument.mockResolvedValue({name: 'wedding.xlsx', formValue: 'content'});
  await pressButton('Choose a file');
  await screen.findByText('Match columns');
}

function getLastChoices() {
  return JSON.parse(mockServer.history.post.at(-1).data.getAll('choices')[0]);
}

test('shows the columns and the rows of a sheet once it is ticked', async () => {
  await openMapping();
  expect(screen.queryByText('Town')).toBeNull();

  fireEvent.press(screen.getByRole('checkbox', {name: /Groom/}));

  expect(screen.getByText('Town')).toBeOnTheScreen();
  expect(screen.getByText('Review 5 rows')).toBeOnTheScreen();
});

test('reads the file again with the field chosen for an uncertain column', async () => {
  await openMapping();
  expect(screen.getByText('Check this')).toBeOnTheScreen();

  await pressButton('No. goes into Party size');
  fireEvent.press(await screen.findByText('Note'));
  await pressButton('Review changes');

  await screen.findByText('Mama Titi');
  expect(getLastChoices()).toEqual({columns: {'No.': 'note'}});
});

test('cannot continue without a name column', async () => {
  await openMapping();

  await pressButton('Full name goes into Name');
  fireEvent.press(await screen.findByText('Leave out'));

  expect(await screen.findByRole('button', {name: 'Review changes'})).toBeDisabled();
});

test('saves the ticks and decisions, and leaves the screen', async () => {
  const {navigation} = await openReview([newRow, similarRow]);

  fireEvent.press(screen.getByRole('checkbox', {name: /Mama Titi/}));
  fireEvent.press(screen.getByText('Same person'));
  await pressButton('Update 1 guest');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  expect(getLastChoices()).toEqual({actions: {a: 'skip', c: 'update'}, reviewToken: 'first'});
});

test('a removed guest starts unticked', async () => {
  await openReview([{...similarRow, match: {...match, isRemoved: true}}]);

  expect(screen.getByRole('checkbox', {name: /Akinwande/})).not.toBeChecked();
});

test('sends only the corrected field of a row', async () => {
  await openReview([invalidRow]);
  mockServer.onPost(importPath).reply(200, buildPreview([buildRow('b', 'Musa Sani', 'valid')]));

  await pressButton('Correct Musa Sani');
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '0805 555 0111');
  await pressButton('Save');

  await screen.findByText('Add 1 guest');
  expect(getLastChoices()).toEqual({corrections: {b: {phone: '0805 555 0111'}}});
});

test('asks again about a match that changed during the review, and keeps the ticks', async () => {
  await openReview([newRow, similarRow]);
  fireEvent.press(screen.getByRole('checkbox', {name: /Mama Titi/}));
  fireEvent.press(screen.getByText('Same person'));
  const changedRows = [newRow, {...similarRow, match: {...match, guestId: 'guest-2'}}];
  const conflict = {code: 'list_changed', message: 'Your guest list changed.'};
  mockServer
    .onPost(importPath)
    .reply(({params}) => (params.dryRun ? [200, buildPreview(changedRows)] : [409, conflict]));

  await pressButton('Update 1 guest');

  expect(await screen.findByText(conflict.message)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Same person'})).not.toBeChecked();
  expect(screen.getByRole('checkbox', {name: /Mama Titi/})).not.toBeChecked();
});

test('hardware back returns from the review to the pasted text', async () => {
  const {navigation} = await openReview([newRow]);

  act(() => navigation.goBack());

  expect(screen.getByDisplayValue('Mama Titi')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('asks before discarding decisions', async () => {
  await openReview([similarRow]);
  fireEvent.press(screen.getByText('Different'));

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows why a list cannot be read', async () => {
  await renderImport();
  const message = 'We found no guests here.';
  mockServer.onPost(importPath).reply(400, {code: 'invalid_input', message});

  await previewPastedText();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('keeps the review when the import fails', async () => {
  await openReview([newRow]);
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
