import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../jest/renderScreen';
import {buildDashboard} from '../../../jest/reportFixtures';
import {eventScreens} from './routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const schedule = [
  {time: '2037-02-14T13:00:00.000Z', label: 'Ceremony'},
  {time: '2037-02-14T15:00:00.000Z', label: 'Reception'},
];

async function renderEventScreen(name, overrides = {}) {
  const event = buildEvent(overrides);
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/dashboard`).reply(200, buildDashboard({checkerCount: 1}));
  mockServer.onPost('/events').reply(201, event);
  mockServer.onPatch(eventPath).reply(request => [200, {...event, ...JSON.parse(request.data)}]);
  return renderScreen(eventScreens, name, {eventId});
}

async function closeSheet() {
  await pressButton('Done');
  await advanceTime(1000);
}

async function moveReceptionUp() {
  await pressButton(/Schedule/);
  fireEvent(screen.getByLabelText('Reorder Reception'), 'accessibilityAction', {
    nativeEvent: {actionName: 'moveUp'},
  });
  await closeSheet();
}

async function changeStart(startAt) {
  await pressButton(/^Start/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(startAt));
  await closeSheet();
}

async function changeVenue(venue) {
  await pressButton(/Venue/);
  fireEvent.changeText(screen.getByLabelText('Venue'), venue);
  await closeSheet();
}

/** Makes the open screen read the event again, as it does after another person's edit. */
async function refetchEvent(overrides) {
  mockServer.onGet(eventPath).reply(200, buildEvent(overrides));
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await advanceTime(100);
}

describe('Create Event', () => {
  test('a retry after a failed Publish creates no second event', async () => {
    await renderEventScreen('CreateEvent', {status: 'draft'});
    mockServer
      .onPost(`${eventPath}/publish`)
      .reply(503, {code: 'unavailable', message: 'Ariya is busy.'});
    await pressButton('Publish');
    await screen.findByText('Ariya is busy.');

    await pressButton('Publish');

    await waitFor(() => expect(getRequestBodies('post', `${eventPath}/publish`)).toHaveLength(2));
    expect(getRequestBodies('post', '/events')).toHaveLength(1);
  });

  test('saves the uploaded photo as the cover', async () => {
    const {device} = await renderEventScreen('CreateEvent');
    device.pickers.pickImage.mockResolvedValue({name: 'cover.jpg', formValue: 'pixels'});
    mockServer.onPost('/images').reply(201, {id: 'image-1', url: 'http://127.0.0.1/image-1'});

    await pressButton('Add photo');
    await screen.findByText('Change photo');
    await pressButton('Save draft');

    expect(getRequestBodies('post', '/events')).toMatchObject([{coverImageId: 'image-1'}]);
  });

  test('asks before discarding an edited title', async () => {
    const {navigation} = await renderEventScreen('CreateEvent');
    fireEvent.changeText(screen.getByLabelText('Event title'), 'Ade’s 40th');

    await pressButton('Close');
    expect(navigation.getCurrentRoute().name).toBe('CreateEvent');
    await pressButton('Discard');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  });
});

describe('Edit Event', () => {
  test('reordering the schedule keeps its times in order', async () => {
    await renderEventScreen('EditEvent', {schedule});

    await moveReceptionUp();
    await pressButton('Save changes');

    expect(getRequestBodies('patch', eventPath)[0].schedule).toEqual([
      {time: schedule[0].time, label: 'Reception'},
      {time: schedule[1].time, label: 'Ceremony'},
    ]);
  });

  test('an edited schedule survives a co-host’s change of venue', async () => {
    await renderEventScreen('EditEvent', {schedule});
    await moveReceptionUp();

    await refetchEvent({schedule, venue: 'Eko Hotel'});
    await screen.findByText('Eko Hotel');
    await pressButton('Save changes');

    const [changes] = getRequestBodies('patch', eventPath);
    expect(Object.keys(changes)).toEqual(['schedule']);
    expect(changes.schedule[0].label).toBe('Reception');
  });

  test('an open schedule item is replaced, although a co-host added one before it', async () => {
    await renderEventScreen('EditEvent', {schedule});
    await pressButton(/Schedule/);
    fireEvent.press(screen.getByText('Reception'));
    fireEvent.changeText(await screen.findByLabelText('What’s happening'), 'Party');

    await refetchEvent({schedule: [{time: '2037-02-14T12:00:00Z', label: 'Arrival'}, ...schedule]});
    await pressButton('Save');
    await advanceTime(1000);
    await closeSheet();
    await pressButton('Save changes');

    const labels = getRequestBodies('patch', eventPath)[0].schedule.map(({label}) => label);
    expect(labels).toEqual(['Arrival', 'Ceremony', 'Party']);
  });

  test('the schedule follows the start', async () => {
    await renderEventScreen('EditEvent', {schedule});

    await changeStart('2037-02-14T17:00:00Z');
    await pressButton(/Schedule/);

    expect(screen.getByText(/^8:00\sPM/)).toBeOnTheScreen();
  });

  test('moving the start sends the end and no schedule, which a co-host may have edited', async () => {
    await renderEventScreen('EditEvent', {schedule});

    await changeStart('2037-02-21T11:00:00Z');
    await pressButton('Save changes');

    expect(getRequestBodies('patch', eventPath)).toEqual([
      {startAt: '2037-02-21T11:00:00.000Z', endAt: '2037-02-21T20:00:00.000Z'},
    ]);
  });

  test('offers an announcement when the response to the change was lost', async () => {
    await renderEventScreen('EditEvent');
    await changeVenue('Eko Hotel');
    mockServer.onPatch(eventPath).reply(504);
    await pressButton('Save changes');
    await refetchEvent({venue: 'Eko Hotel'});
    mockServer.onPatch(eventPath).reply(200, buildEvent({venue: 'Eko Hotel'}));

    await pressButton('Save changes');

    expect(await screen.findByText('Tell guests')).toBeOnTheScreen();
  });

  test('offers an announcement after a change of venue', async () => {
    const {externalRoutes} = await renderEventScreen('EditEvent');
    await changeVenue('Eko Hotel');

    await pressButton('Save changes');
    await pressButton('Tell guests');

    const params = {eventId, suggestedMessage: expect.stringContaining('Eko Hotel')};
    await waitFor(() => expect(externalRoutes).toEqual([{name: 'Announcement', params}]));
  });

  test('closes without an announcement after any other change', async () => {
    const {navigation} = await renderEventScreen('EditEvent');
    fireEvent.press(await screen.findByRole('radio', {name: 'Wine'}));

    await pressButton('Save changes');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  });
});

describe('Event Dashboard', () => {
  const checkerAccess = {role: 'checker', permissions: ['view_event', 'scan_passes']};

  test('a draft counts the finished steps of its checklist', async () => {
    await renderEventScreen('EventDashboard', {status: 'draft'});

    expect(await screen.findByText('2 of 4 done')).toBeOnTheScreen();
  });

  test.each([
    ['checker', 'scan_passes', 'Scan guests in'],
    ['vendor_manager', 'mark_vendors', 'Open vendors'],
  ])('a %s has only their own action', async (role, permission, label) => {
    await renderEventScreen('EventDashboard', {role, permissions: ['view_event', permission]});
    await screen.findByText(label);

    expect(screen.getAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual([
      'Back',
      label,
    ]);
  });

  test.each([
    ['draft', 'This event isn’t published yet'],
    ['ended', 'This event has ended'],
    ['cancelled', 'This event was cancelled'],
  ])('a checker is told why a %s event has no scanner', async (status, expectedReason) => {
    await renderEventScreen('EventDashboard', {...checkerAccess, status});

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByText('Scan guests in')).toBeNull();
  });

  test('a member sees their responsibility', async () => {
    await renderEventScreen('EventDashboard', {...checkerAccess, responsibility: 'Main gate'});

    expect(await screen.findByText('Main gate')).toBeOnTheScreen();
  });

  test('a retry of End succeeds when the lost first request has ended the event', async () => {
    await renderEventScreen('EventDashboard', {status: 'live'});
    await pressButton('Event options');
    await pressButton('End event');
    await screen.findByText('End this event?');
    mockServer
      .onPost(`${eventPath}/end`)
      .reply(409, {code: 'invalid_status', message: 'This event has ended.'});
    mockServer.onGet(eventPath).reply(200, buildEvent({status: 'ended'}));

    await pressButton('End event');

    expect(await screen.findByText('Your event has ended')).toBeOnTheScreen();
  });

  test('ends a live event after a confirmation', async () => {
    await renderEventScreen('EventDashboard', {status: 'live'});
    mockServer.onPost(`${eventPath}/end`).reply(200, buildEvent({status: 'ended'}));

    await pressButton('Event options');
    await pressButton('End event');
    await screen.findByText('End this event?');
    await pressButton('End event');

    expect(await screen.findByText('Your event has ended')).toBeOnTheScreen();
  });
});
