import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildGuest} from '../../../jest/guestFixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../jest/renderScreen';
import {buildGuestCounts} from '../../../jest/reportFixtures';
import {engagement, reception} from '../../../jest/subEventFixtures';
import {eventScreens} from '../Events/routes';
import {guestScreens} from '../Guests/routes';
import {tableScreens} from '../Tables/routes';
import {sessionScreens} from './routes';

const subEvents = [engagement, reception];
const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const engagementPath = `${eventPath}/sub-events/engagement`;
const guestPath = `${eventPath}/guests/guest-1`;

function renderWithSessions(screens, name, eventOverrides = {}) {
  const event = buildEvent({
    subEvents,
    startAt: engagement.startAt,
    endAt: reception.endAt,
    ...eventOverrides,
  });
  const guest = buildGuest({
    rsvp: 'accepted',
    subEventReplies: {engagement: 'accepted', reception: 'accepted'},
  });
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onPatch(eventPath).reply(200, event);
  mockServer
    .onGet(`${eventPath}/sub-events`)
    .reply(200, {...buildPage(subEvents), uninvitedCount: 0});
  mockServer.onGet(`${eventPath}/guests`).reply(200, buildPage([guest]));
  mockServer.onGet(`${eventPath}/guests/counts`).reply(200, buildGuestCounts());
  mockServer.onGet(`${eventPath}/guest-groups`).reply(200, {groups: []});
  mockServer.onPatch(guestPath).reply(200, guest);
  mockServer.onPatch(engagementPath).reply(({data}) => [200, {...engagement, ...JSON.parse(data)}]);
  return renderScreen(screens, name, {eventId});
}

function expectRequests(method, path, expectedBodies) {
  return waitFor(() => expect(getRequestBodies(method, path)).toEqual(expectedBodies));
}

async function changeVenue() {
  await pressButton('Edit Engagement');
  fireEvent.changeText(screen.getByLabelText('Venue'), 'Bodija');
  await pressButton('Save');
}

describe('Sessions', () => {
  test('names each audience', async () => {
    await renderWithSessions(sessionScreens, 'Sessions');

    expect(await screen.findByText('2 groups invited')).toBeOnTheScreen();
    expect(screen.getByText('Everyone invited')).toBeOnTheScreen();
  });

  test('sends only the changed field', async () => {
    await renderWithSessions(sessionScreens, 'Sessions');

    await changeVenue();

    await expectRequests('patch', engagementPath, [{venue: 'Bodija'}]);
  });

  test('offers to tell only the guests of a changed session', async () => {
    const {externalRoutes} = await renderWithSessions(sessionScreens, 'Sessions');
    await changeVenue();

    await pressButton('Tell guests');

    await waitFor(() =>
      expect(externalRoutes).toMatchObject([{params: {segment: {subEventId: 'engagement'}}}]),
    );
  });

  test('shows why a removal is refused', async () => {
    mockServer
      .onDelete(engagementPath)
      .reply(409, {code: 'private_sub_event', message: 'Invite everyone first.'});
    await renderWithSessions(sessionScreens, 'Sessions');
    await pressButton('Edit Engagement');
    await pressButton('Remove');
    await screen.findByText('Remove Engagement?');

    await pressButton('Remove');

    expect(await screen.findByText('Invite everyone first.')).toBeOnTheScreen();
  });

  test('cannot be edited after the event', async () => {
    await renderWithSessions(sessionScreens, 'Sessions', {status: 'ended'});
    await screen.findByText('Engagement');

    expect(screen.queryByRole('button', {name: /^(Add session|Edit Engagement)/})).toBeNull();
  });
});

describe('the guest list', () => {
  test('shows the days of a guest', async () => {
    await renderWithSessions(guestScreens, 'Guests');

    expect(await screen.findByText(/Fri, Sat$/)).toBeOnTheScreen();
  });

  test('saves only the session that the host unticked', async () => {
    await renderWithSessions(guestScreens, 'Guests');
    await pressButton(/Fri, Sat/);
    await pressButton('Choose sessions');

    fireEvent.press(await screen.findByRole('checkbox', {name: /^Engagement/}));
    await pressButton('Save');

    await expectRequests('patch', guestPath, [{subEventInvitations: {engagement: false}}]);
  });

  test('saves a reply for each session', async () => {
    await renderWithSessions(guestScreens, 'Guests');
    await pressButton(/Fri, Sat/);
    await pressButton('Reply for this guest');

    fireEvent.press(within(await screen.findByLabelText('Engagement')).getByText('Can’t go'));
    await pressButton('Save reply');

    await expectRequests('patch', guestPath, [
      {subEventReplies: {engagement: 'declined', reception: 'accepted'}},
    ]);
  });

  test('invites a selection to a session', async () => {
    mockServer.onPost(`${engagementPath}/guests`).reply(200, {changedCount: 1});
    await renderWithSessions(guestScreens, 'Guests');
    fireEvent(await screen.findByRole('button', {name: /Fri, Sat/}), 'longPress');

    const [, sessionAction] = await screen.findAllByText('Session');
    fireEvent.press(sessionAction);
    await pressButton('Save');

    await expectRequests('post', `${engagementPath}/guests`, [
      {guestIds: ['guest-1'], isInvited: true},
    ]);
  });
});

test('the event form moves the sessions by the start alone', async () => {
  await renderWithSessions(eventScreens, 'EditEvent');
  await pressButton(/^Start/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date('2037-02-20T10:00:00Z'));
  await pressButton('Done');
  await advanceTime(1000);

  await pressButton('Save changes');

  await expectRequests('patch', eventPath, [{startAt: '2037-02-20T10:00:00.000Z'}]);
});

test('Tables moves to another session', async () => {
  mockServer
    .onGet(`${eventPath}/seating`)
    .reply(200, {tables: [], seatedCount: 0, unseatedCount: 0});
  await renderWithSessions(tableScreens, 'Tables');
  await screen.findByRole('button', {name: 'Add tables'});

  await pressButton('Which session has tables?');
  await pressButton(/^Engagement/);

  await expectRequests('patch', engagementPath, [{hasTables: true}]);
});
