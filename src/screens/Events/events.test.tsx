import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../jest/renderScreen';
import {buildDashboard} from '../../../jest/reportFixtures';
import {moveEventStart} from './form/moveEventStart';
import {eventScreens} from './routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const schedule = [
  {time: '2037-02-14T13:00:00Z', label: 'Ceremony'},
  {time: '2037-02-14T15:00:00Z', label: 'Reception'},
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

  test('moving the start moves the end and the schedule as far', () => {
    const moved = moveEventStart(buildEvent({schedule}), '2037-02-21T11:00:00Z');

    expect(moved.endAt).toBe('2037-02-21T20:00:00.000Z');
    expect(moved.schedule[1].time).toBe('2037-02-21T13:00:00.000Z');
  });
});

describe('Edit Event', () => {
  test('reordering the schedule keeps its times in order', async () => {
    await renderEventScreen('EditEvent', {schedule});
    await pressButton(/Schedule/);

    fireEvent(screen.getByLabelText('Reorder Reception'), 'accessibilityAction', {
      nativeEvent: {actionName: 'moveUp'},
    });
    await closeSheet();
    await pressButton('Save changes');

    expect(getRequestBodies('patch', eventPath)[0].schedule).toEqual([
      {time: schedule[0].time, label: 'Reception'},
      {time: schedule[1].time, label: 'Ceremony'},
    ]);
  });

  test('offers an announcement after a change of venue', async () => {
    const {externalRoutes} = await renderEventScreen('EditEvent');
    await pressButton(/Venue/);
    fireEvent.changeText(screen.getByLabelText('Venue'), 'Eko Hotel');
    await closeSheet();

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
