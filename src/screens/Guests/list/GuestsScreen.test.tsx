import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {buildGuest} from '../../../../jest/guestFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {guestScreens} from '../routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const guestsPath = `${eventPath}/guests`;
const guestPath = `${guestsPath}/guest-1`;
const request = buildGuest({name: 'Hauwa Yakubu', rsvp: 'pending_request'});
const checkIn = {checkedInAt: '2027-02-13T14:18:00Z', admittedCount: 2, maxPartySize: 4};

async function renderGuests(guests = [buildGuest()], params = {}) {
  const filterGuests = filter => guests.filter(({rsvp}) => filter === 'all' || rsvp === filter);
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/invitation-progress`).reply(200, {queuedCount: 0, failedCount: 0});
  mockServer
    .onGet(guestsPath)
    .reply(config => [200, buildPage(filterGuests(config.params.filter))]);
  mockServer.onGet(`${guestsPath}/counts`).reply(config => [
    200,
    {
      expectedPeople: config.params?.groupName ? 138 : 522,
      all: guests.length,
      accepted: filterGuests('accepted').length,
      pendingRequest: filterGuests('pending_request').length,
    },
  ]);
  mockServer.onPost(guestsPath).reply(201, buildGuest());
  mockServer.onPatch(guestPath).reply(200, buildGuest());
  return renderScreen(guestScreens, 'Guests', {eventId: event.id, ...params});
}

function expectRequests(method, path, expectedBodies) {
  return waitFor(() => expect(getRequestBodies(method, path)).toMatchObject(expectedBodies));
}

async function startSelection() {
  fireEvent(await screen.findByRole('button', {name: /Chiamaka Nwosu/}), 'longPress');
}

describe('the list', () => {
  test('offers an import when it is empty', async () => {
    await renderGuests([]);

    await pressButton('Import a list');

    expect(await screen.findByText('Import guests')).toBeOnTheScreen();
  });

  test.each([
    [{}, 'Invite not sent yet'],
    [{inviteStatus: 'failed', inviteChannel: 'sms'}, 'SMS invite failed to send'],
    [{inviteStatus: 'failed', rsvp: 'accepted', partySize: 3}, 'Party of 3'],
    [{inviteError: 'This guest has no phone number.'}, 'Unreachable'],
    [{rsvp: 'accepted', partySize: 2, tableLabel: '12'}, 'Party of 2 · Table 12'],
    [{rsvp: 'accepted', tableLabel: 'High table'}, 'Party of 1 · High table'],
    [{rsvp: 'declined', isRefunded: true}, 'Refunded'],
    [{needsTicket: true}, 'Hasn’t got a ticket yet'],
    [checkIn, '2 of 4 in'],
    [{...checkIn, rsvp: 'accepted', partySize: 3}, '2 of 3 in'],
  ])('describes a guest with %j', async (overrides, expectedText) => {
    await renderGuests([buildGuest(overrides)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows only the guests of the chosen filter', async () => {
    await renderGuests([buildGuest(), buildGuest({id: 'guest-2', name: 'Osas', rsvp: 'accepted'})]);

    fireEvent.press(await screen.findByRole('radio', {name: 'Accepted'}));

    await waitFor(() => expect(screen.queryByText('Chiamaka Nwosu')).not.toBeOnTheScreen());
    expect(screen.getByText('Osas')).toBeOnTheScreen();
  });

  test('opens on the filter that another screen names', async () => {
    await renderGuests([buildGuest()], {filter: 'no_show'});

    expect(await screen.findByRole('radio', {name: /No-shows/})).toBeChecked();
  });

  test('searches once the host stops typing', async () => {
    await renderGuests();

    fireEvent.changeText(screen.getByLabelText('Search guests'), 'nw');
    fireEvent.changeText(screen.getByLabelText('Search guests'), 'nwosu');
    await advanceTime(1000);

    const searches = mockServer.history.get.map(({params}) => params?.search).filter(Boolean);
    expect(searches).toEqual(['nwosu']);
  });

  test('stays readable and disables adding while offline', async () => {
    await renderGuests();
    await screen.findByText('Chiamaka Nwosu');

    await goOffline();

    expect(screen.getByText('Chiamaka Nwosu')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add guest'})).toBeDisabled();
  });

  test('exports through the share sheet with a byte order mark', async () => {
    const {device} = await renderGuests();
    mockServer
      .onGet(`${guestsPath}/export`)
      .reply(200, 'Name\r\nBísí\r\n', {'content-type': 'text/csv'});

    await pressButton('More actions');
    await pressButton('Export as CSV');

    await waitFor(() =>
      expect(device.sharing.shareFile).toHaveBeenCalledWith({
        name: 'guests.csv',
        mimeType: 'text/csv',
        text: '\uFEFFName\r\nBísí\r\n',
      }),
    );
  });
});

describe('a group', () => {
  async function renderGroups() {
    const groups = ['Choir', 'Church'].map(name => ({name, guestCount: 1, seatCount: 2}));
    mockServer.onGet(`${eventPath}/guest-groups`).reply(200, {groups});
    await renderGuests();
  }

  async function renderChoir() {
    await renderGroups();
    await pressButton('Choose a group');
    await pressButton(/Choir/);
    await screen.findByRole('button', {name: 'Clear the filter Choir'});
  }

  test('shows its people coming beside those of the whole list', async () => {
    await renderChoir();

    expect(await screen.findByText('138')).toBeOnTheScreen();
    expect(screen.getByText('of 522 in all')).toBeOnTheScreen();
  });

  test('is invited on its own', async () => {
    mockServer.onPost(`${eventPath}/invitations`).reply(200, {queuedCount: 1});
    await renderChoir();

    await pressButton('Send invitations');
    await pressButton('Send by SMS');

    await expectRequests('post', `${eventPath}/invitations`, [{groupName: 'Choir'}]);
  });

  test('is merged into another', async () => {
    const renamePath = `${eventPath}/guest-groups/rename`;
    mockServer.onPost(renamePath).reply(200, {changedCount: 1});
    await renderGroups();

    await pressButton('More actions');
    await pressButton('Rename or merge groups');
    await pressButton(/Choir/);
    fireEvent.press(await screen.findByRole('radio', {name: 'Church'}));
    await pressButton('Merge groups');

    await expectRequests('post', renamePath, [{groupName: 'Choir', newName: 'Church'}]);
  });
});

describe('adding', () => {
  const contact = {name: 'Ifeanyi Obi', phones: ['0805 555 0122', '0906 555 0133'], emails: []};

  test('sends the entered name and party size', async () => {
    await renderGuests();

    await pressButton('Add guest');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Mama Titi');
    await pressButton('Increase Party size');
    await pressButton('Add to list');

    await expectRequests('post', guestsPath, [{name: 'Mama Titi', maxPartySize: 2}]);
  });

  test('keeps the form when the guest is a duplicate', async () => {
    await renderGuests();
    const message = 'Mama Titi is already on your guest list.';
    mockServer.onPost(guestsPath).reply(409, {code: 'duplicate_guest', message});

    await pressButton('Add guest');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Mama Titi');
    await pressButton('Add to list');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mama Titi')).toBeOnTheScreen();
  });

  test('uses the chosen number of a contact', async () => {
    const {device} = await renderGuests();
    device.pickers.pickContact.mockResolvedValueOnce(contact);

    await pressButton('From contacts');
    fireEvent.press(await screen.findByRole('radio', {name: '0906 555 0133'}));
    await pressButton('Add and pick next');

    await expectRequests('post', guestsPath, [{name: 'Ifeanyi Obi', phone: '0906 555 0133'}]);
  });

  test('opens the contact picker again after each contact', async () => {
    const {device} = await renderGuests();
    device.pickers.pickContact
      .mockResolvedValueOnce(contact)
      .mockResolvedValueOnce({...contact, name: 'Aunty Bísí'});

    await pressButton('From contacts');
    await pressButton('Add and pick next');

    expect(await screen.findByDisplayValue('Aunty Bísí')).toBeOnTheScreen();
  });

  test('offers only manual entry when contacts are denied', async () => {
    const {device} = await renderGuests();
    device.permissions.requestPermission.mockResolvedValue(false);

    await pressButton('From contacts');

    expect(await screen.findByText('Contacts are off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'From contacts'})).toBeNull();
    expect(device.pickers.pickContact).not.toHaveBeenCalled();
  });
});

describe('one guest', () => {
  test.each([
    ['Approve', 'accepted'],
    ['Reject', 'rejected'],
  ])('%s answers a request', async (verb, rsvp) => {
    await renderGuests([request]);

    await pressButton('Review all');
    await pressButton(`${verb} Hauwa Yakubu`);

    await expectRequests('patch', guestPath, [{rsvp}]);
  });

  test('a guest who declined is not offered a retry', async () => {
    await renderGuests([buildGuest({inviteStatus: 'failed', rsvp: 'declined'})]);

    await screen.findByText('Chiamaka Nwosu');

    expect(screen.queryByRole('button', {name: /^Retry/})).not.toBeOnTheScreen();
  });

  test('a replaced link and pass leads to sending the new link', async () => {
    mockServer.onPost(`${guestPath}/reissue`).reply(200, buildGuest({id: 'guest-2'}));
    await renderGuests();
    await pressButton(/Chiamaka Nwosu/);
    await pressButton(/^Replace link and pass/);

    await pressButton('Replace');
    await pressButton('Send new link');
    await pressButton('Send by SMS');

    await expectRequests('post', `${eventPath}/invitations`, [{guestIds: ['guest-2']}]);
  });

  test('a corrected number says that the link is new', async () => {
    await renderGuests([
      buildGuest({inviteStatus: 'sent', inviteUrl: 'https://ariya.example/i/1'}),
    ]);
    await pressButton(/Chiamaka Nwosu/);
    await pressButton('Edit details');

    fireEvent.changeText(await screen.findByDisplayValue(buildGuest().phone), '08035550147');
    await pressButton('Save');

    expect(await screen.findByText('Their link is new')).toBeOnTheScreen();
  });

  test('a reply from a wrong number is cleared under the reissued id', async () => {
    const reissuedPath = `${eventPath}/guests/guest-2`;
    await renderGuests([buildGuest({rsvp: 'declined', inviteUrl: 'https://ariya.example/i/1'})]);
    mockServer.onPatch(guestPath).reply(200, buildGuest({rsvp: 'declined'}));
    mockServer.onPost(`${guestPath}/reissue`).reply(200, buildGuest({id: 'guest-2'}));
    mockServer.onPatch(reissuedPath).reply(200, buildGuest({id: 'guest-2'}));
    await pressButton(/Chiamaka Nwosu/);
    await pressButton('Edit details');
    fireEvent.changeText(await screen.findByDisplayValue(buildGuest().phone), '08035550147');
    await pressButton('Save');

    await pressButton(/^That reply wasn’t theirs/);
    await pressButton('Clear reply');

    await expectRequests('patch', reissuedPath, [{rsvp: 'invited'}]);
  });

  test('a failed invitation is retried on its channel', async () => {
    const overrides = {email: 'chi@example.com', inviteStatus: 'failed', inviteChannel: 'email'};
    await renderGuests([buildGuest(overrides)]);
    mockServer.onPost(`${eventPath}/invitations`).reply(200, {queuedCount: 1});

    await pressButton('Retry the invite to Chiamaka Nwosu');
    await pressButton('Send by email');

    await expectRequests('post', `${eventPath}/invitations`, [
      {guestIds: ['guest-1'], channel: 'email'},
    ]);
  });

  test('the host accepts for part of a party', async () => {
    await renderGuests([buildGuest({maxPartySize: 4})]);

    await pressButton(/Chiamaka Nwosu/);
    await pressButton('Reply for this guest');
    fireEvent.press(await screen.findByRole('radio', {name: 'Coming'}));
    await pressButton('Decrease People coming');
    await pressButton('Save reply');

    await expectRequests('patch', guestPath, [{rsvp: 'accepted', partySize: 3}]);
  });

  test('an edit sends only the changed field', async () => {
    await renderGuests();

    await pressButton(/Chiamaka Nwosu/);
    await pressButton('Edit details');
    fireEvent.changeText(await screen.findByLabelText('Group'), 'Choir');
    await pressButton('Save');

    await waitFor(() =>
      expect(getRequestBodies('patch', guestPath)).toEqual([{groupName: 'Choir'}]),
    );
  });

  test('removal follows a confirmation', async () => {
    await renderGuests();
    mockServer.onDelete(guestPath).reply(204);

    await pressButton(/Chiamaka Nwosu/);
    await pressButton('Remove guest');
    await screen.findByText('Remove Chiamaka Nwosu?');
    await pressButton('Remove');

    await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
  });

  test('removal says that the guest is already checked in', async () => {
    await renderGuests([buildGuest(checkIn)]);

    await pressButton(/Chiamaka Nwosu/);
    await pressButton('Remove guest');

    expect(await screen.findByText(/^This guest is already checked in/)).toBeOnTheScreen();
  });

  test('a ticket holder has no reply or removal', async () => {
    await renderGuests([buildGuest({rsvp: 'accepted', ticketId: 'ticket-1'})]);

    await pressButton(/Chiamaka Nwosu/);

    expect(await screen.findByText('Edit details')).toBeOnTheScreen();
    expect(screen.queryByText(/Reply for this guest|Remove guest/)).toBeNull();
  });
});

describe('a selection', () => {
  test('is seated at one table', async () => {
    await renderGuests([buildGuest(), buildGuest({id: 'guest-2', name: 'Osas Ehigie'})]);
    mockServer.onPost(`${guestsPath}/assign-table`).reply(200, {changedCount: 2});

    await startSelection();
    fireEvent.press(screen.getByRole('checkbox', {name: /Osas Ehigie/}));
    await pressButton('Table');
    fireEvent.changeText(screen.getByLabelText('Table'), '4');
    await pressButton('Seat 2 guests');

    await expectRequests('post', `${guestsPath}/assign-table`, [
      {guestIds: ['guest-1', 'guest-2'], tableLabel: '4'},
    ]);
  });

  test('of all guests includes those that are not loaded', async () => {
    const guestIds = ['guest-1', 'guest-2', 'guest-3'];
    await renderGuests();
    mockServer.onGet(`${guestsPath}/ids`).reply(200, {guestIds});
    mockServer.onPost(`${guestsPath}/remove`).reply(200, {changedCount: 3});

    await startSelection();
    await pressButton('Select all');
    await screen.findByText('3 selected');
    await pressButton('Remove');
    await screen.findByText('Remove 3 guests?');
    fireEvent.press(screen.getByLabelText('Remove'));

    await expectRequests('post', `${guestsPath}/remove`, [{guestIds}]);
  });

  test('says before its removal how many are already checked in', async () => {
    await renderGuests();
    mockServer.onGet(`${guestsPath}/ids`).reply(200, {guestIds: ['guest-1', 'guest-2']});

    await startSelection();
    await pressButton('Remove');

    expect(await screen.findByText(/1 guest is already checked in/)).toBeOnTheScreen();
  });

  test('disables its actions while it is empty', async () => {
    await renderGuests();

    await startSelection();
    fireEvent.press(screen.getByRole('checkbox', {name: /Chiamaka Nwosu/}));

    expect(screen.getByRole('button', {name: 'Invite'})).toBeDisabled();
  });

  test('ends on Back, and the screen stays', async () => {
    const {navigation} = await renderGuests();
    await startSelection();

    act(() => navigation.goBack());

    expect(await screen.findByRole('button', {name: 'Add guest'})).toBeOnTheScreen();
  });
});
