import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, session} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {eventScreens} from '../routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;

function renderForm(name, overrides = {}) {
  const event = buildEvent({startAt: '2037-02-14T13:00:00Z', ...overrides});
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onPatch(eventPath).reply(200, event);
  return renderScreen(eventScreens, name, {eventId});
}

async function closeSheet(buttonName) {
  await pressButton(buttonName);
  await advanceTime(1000);
}

async function chooseDate(rowName, timestamp) {
  await pressButton(rowName);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(timestamp));
  await closeSheet('Done');
}

async function saveChanges() {
  await pressButton('Save changes');
  return getRequestBodies('patch', eventPath)[0];
}

test('Hosted by starts as the host’s name', async () => {
  await renderForm('CreateEvent');

  await pressButton('Preview invitation');

  expect(await screen.findByText(`Hosted by ${session.user.displayName}`)).toBeOnTheScreen();
});

test('the reply-by date is sent as the day in Lagos', async () => {
  await renderForm('EditEvent');

  await chooseDate(/^Reply by/, '2037-01-30T23:30:00Z');

  expect(await saveChanges()).toEqual({replyBy: '2037-01-31'});
});

test('the reply-by date can be removed', async () => {
  await renderForm('EditEvent', {replyBy: '2037-01-31'});

  await pressButton(/^Reply by/);
  await closeSheet('Remove');

  expect(await saveChanges()).toEqual({replyBy: ''});
});

test('moving the start moves the reply-by date without editing it', async () => {
  await renderForm('EditEvent', {replyBy: '2037-01-31'});

  await chooseDate(/^Start/, '2037-02-21T13:00:00Z');

  expect(screen.getByText('Sat 7 Feb 2037')).toBeOnTheScreen();
  expect(await saveChanges()).not.toHaveProperty('replyBy');
});

test.each([
  ['replaces the default pattern', 'gele-fan', 'pinstripe'],
  ['keeps a chosen pattern', 'arewa-knot', undefined],
])('a new type %s', async (_description, coverPattern, expected) => {
  await renderForm('EditEvent', {coverPattern});

  await pressButton(/^Type/);
  fireEvent.press(await screen.findByRole('radio', {name: 'Conference'}));
  await advanceTime(1000);

  expect((await saveChanges()).coverPattern).toBe(expected);
});
