import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {
  buildAnalytics,
  buildCommandCenter,
  buildDashboard,
  buildGuestCounts,
} from '../../../jest/reportFixtures';
import {engagement, reception} from '../../../jest/subEventFixtures';
import {analyticsScreens} from '../Analytics/routes';
import {commandCenterScreens} from '../CommandCenter/routes';
import {eventScreens} from '../Events/routes';
import {sessionScreens} from '../Sessions/routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const checkpointsPath = `${eventPath}/checkpoints`;
const subEvents = [engagement, reception];
const entry = {
  id: 'reception',
  name: 'Reception entry',
  kind: 'entry',
  subEventId: 'reception',
  isForEveryone: true,
  groupNames: [],
  tierIds: [],
};
const lounge = {
  ...entry,
  id: 'lounge',
  name: 'Family lounge',
  kind: 're_entry',
  isForEveryone: false,
  groupNames: ['Family', 'Choir'],
};
const foodCount = {
  id: 'food',
  name: 'Food',
  kind: 'per_person',
  admittedCount: 214,
  expectedCount: 522,
};

function renderSessions(eventOverrides = {}) {
  mockServer.onGet(eventPath).reply(200, buildEvent({subEvents, ...eventOverrides}));
  mockServer
    .onGet(`${eventPath}/sub-events`)
    .reply(200, {...buildPage(subEvents), uninvitedCount: 0});
  mockServer.onGet(`${eventPath}/guest-groups`).reply(200, {groups: []});
  mockServer.onGet(`${eventPath}/ticket-sales`).reply(200, {tiers: []});
  mockServer.onGet(checkpointsPath).reply(200, buildPage([entry, lounge]));
  return renderScreen(sessionScreens, 'Sessions', {eventId});
}

function expectRequests(method, path, expectedBodies) {
  return waitFor(() => expect(getRequestBodies(method, path)).toEqual(expectedBodies));
}

describe('the checkpoint list', () => {
  test('describes each checkpoint except the entries', async () => {
    await renderSessions();

    expect(await screen.findByText('Reception · 2 groups · Can come and go')).toBeOnTheScreen();
    expect(screen.queryByText('Reception entry')).toBeNull();
  });

  test('adds a checkpoint with the chosen session and rule', async () => {
    mockServer.onPost(checkpointsPath).reply(201, lounge);
    await renderSessions();
    await pressButton('Add checkpoint');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Souvenir');
    fireEvent.press(screen.getByRole('radio', {name: 'Engagement'}));
    fireEvent.press(screen.getByRole('radio', {name: /^One for each party/}));
    await pressButton('Save');

    await expectRequests('post', checkpointsPath, [
      {
        name: 'Souvenir',
        kind: 'per_party',
        subEventId: 'engagement',
        isForEveryone: true,
        groupNames: [],
        tierIds: [],
      },
    ]);
  });

  test('shows the refusal of an empty audience at an event without groups', async () => {
    const message = 'Choose at least one group or ticket tier.';
    mockServer
      .onPost(checkpointsPath)
      .reply(400, {code: 'invalid', message, fields: {groupNames: message}});
    await renderSessions();
    await pressButton('Add checkpoint');

    fireEvent.press(screen.getByText('Only some'));
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('sends only the changed field', async () => {
    mockServer.onPatch(`${checkpointsPath}/lounge`).reply(200, lounge);
    await renderSessions();
    await pressButton(/^Family lounge/);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Lounge');
    await pressButton('Save');

    await expectRequests('patch', `${checkpointsPath}/lounge`, [{name: 'Lounge'}]);
  });

  test('removes a checkpoint after a confirmation', async () => {
    mockServer.onDelete(`${checkpointsPath}/lounge`).reply(204);
    await renderSessions();
    await pressButton(/^Family lounge/);
    await pressButton('Remove');
    await screen.findByText('Remove Family lounge?');

    await pressButton('Remove');

    await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
  });

  test('cannot be edited after the event', async () => {
    await renderSessions({status: 'ended'});
    await screen.findByText('Family lounge');

    expect(screen.queryByRole('button', {name: /^(Add checkpoint|Family lounge)/})).toBeNull();
  });
});

describe('reports', () => {
  beforeEach(() => mockServer.onGet(eventPath).reply(200, buildEvent({subEvents, status: 'live'})));

  async function renderSecondSession() {
    mockServer.onGet(`${eventPath}/command-center`).reply(({params}) => [
      200,
      params?.subEventId === 'reception'
        ? buildCommandCenter({
            subEventId: 'reception',
            status: 'live',
            hasSubEventStarted: false,
            checkpoints: [foodCount],
          })
        : buildCommandCenter({subEventId: 'engagement'}),
    ]);
    const rendered = await renderScreen(commandCenterScreens, 'CommandCenter', {eventId});
    await screen.findByRole('radio', {name: 'Engagement', checked: true});
    fireEvent.press(screen.getByRole('radio', {name: 'Reception'}));
    await screen.findByText('214 of 522 people served');
    return rendered;
  }

  test('the Command Center counts no no-shows for a session that has not begun', async () => {
    await renderSecondSession();

    expect(screen.getByText('counted once it starts')).toBeOnTheScreen();
  });

  test('the Command Center opens the guests of the chosen session', async () => {
    const {externalRoutes} = await renderSecondSession();

    await pressButton(/^Confirmed/);

    expect(externalRoutes).toMatchObject([{params: {filter: 'accepted', subEventId: 'reception'}}]);
  });

  test('Analytics shows the count of each checkpoint', async () => {
    mockServer
      .onGet(`${eventPath}/analytics`)
      .reply(200, buildAnalytics({checkpoints: [foodCount]}));

    await renderScreen(analyticsScreens, 'Analytics', {eventId});

    expect(await screen.findByText('214 of 522 people served')).toBeOnTheScreen();
  });

  test('the dashboard shows the current session, and not the whole event', async () => {
    const guests = buildGuestCounts({
      all: 640,
      accepted: 306,
      checkedIn: 290,
      expectedPeople: 522,
      admittedPeople: 489,
    });
    const currentSubEvent = {
      id: 'reception',
      title: 'Reception',
      guests: {...guests, checkedIn: 238, admittedPeople: 406},
    };
    mockServer.onGet(`${eventPath}/invite-links`).reply(200, buildPage([]));
    mockServer
      .onGet(`${eventPath}/dashboard`)
      .reply(200, buildDashboard({guests, currentSubEvent, checkpoints: [foodCount]}));

    await renderScreen(eventScreens, 'EventDashboard', {eventId});

    expect(await screen.findByText('116 still to come, of 522 expected')).toBeOnTheScreen();
    expect(screen.getByText('238 of 306')).toBeOnTheScreen();
    expect(screen.getByText('214 served')).toBeOnTheScreen();
  });
});
