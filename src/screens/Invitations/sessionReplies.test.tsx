import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildInvitation} from '../../../jest/invitationFixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {engagement, reception} from '../../../jest/subEventFixtures';
import {invitationScreens} from './routes';

const invitationPath = '/invitations/TOKEN';
const replyPath = `${invitationPath}/rsvp`;
const event = buildEvent({
  role: 'guest',
  startAt: engagement.startAt,
  subEvents: [engagement, reception],
});
const invited = buildInvitation(
  {event},
  {subEventReplies: {engagement: 'invited', reception: 'invited'}},
);

function buildGoing(overrides = {}, engagementReply = 'accepted') {
  return buildInvitation(
    {event, state: 'going', ...overrides},
    {
      rsvp: 'accepted',
      passCode: 'guest-1.221f031c4746e518',
      subEventReplies: {engagement: engagementReply, reception: 'accepted'},
    },
  );
}

function renderInvitation(invitation) {
  mockServer.onGet('/invitations').reply(200, buildPage([]));
  mockServer.onGet(invitationPath).reply(200, invitation);
  mockServer.onPost(replyPath).reply(200, buildGoing());
  return renderScreen(invitationScreens, 'Invitation', {token: 'TOKEN'});
}

/** Shows the stored form of `invitation`, because its own request fails. */
async function renderStoredPass(invitation) {
  mockServer.onGet('/invitations').reply(200, buildPage([invitation]));
  mockServer.onGet(invitationPath).networkError();
  await renderScreen(invitationScreens, 'Pass', {token: 'TOKEN'});
  await screen.findByLabelText(/^QR pass/);
}

async function chooseReply(name) {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

test('sends the choice for each session', async () => {
  await renderInvitation(invited);

  await chooseReply('Decline Engagement');
  await pressButton('Send reply');

  expect(getRequestBodies('post', replyPath)).toEqual([
    {
      rsvp: 'accepted',
      partySize: 1,
      subEventReplies: {engagement: 'declined', reception: 'accepted'},
    },
  ]);
});

test('declining every session is a plain decline', async () => {
  await renderInvitation(invited);

  await chooseReply('Decline Engagement');
  await chooseReply('Decline Reception');
  await pressButton('Send reply');

  expect(getRequestBodies('post', replyPath)).toEqual([{rsvp: 'declined'}]);
});

test('a checked-in guest can answer only their other sessions', async () => {
  await renderInvitation(buildGoing({state: 'checked_in', checkedInSubEventIds: ['engagement']}));

  await pressButton('Change reply');

  expect(screen.getByRole('radio', {name: 'Decline Reception'})).toBeEnabled();
  expect(screen.queryByRole('radio', {name: 'Decline Engagement'})).toBeNull();
});

test('a declined session cannot be accepted past the reply-by day', async () => {
  await renderInvitation(buildGoing({event: {...event, isPastReplyBy: true}}, 'declined'));

  await pressButton('Change reply');

  expect(screen.getByRole('radio', {name: 'Accept Engagement'})).toBeDisabled();
});

test('a guest of no session sees why, and no time', async () => {
  await renderInvitation(buildInvitation({event: {...event, subEvents: []}, partySizeLimit: 0}));

  expect(await screen.findByText('The host hasn’t added you to a session yet')).toBeOnTheScreen();
  expect(screen.queryByText(/\d:\d\d/)).toBeNull();
});

test('a stored pass names only the sessions that its guest attends', async () => {
  await renderStoredPass(buildGoing({}, 'declined'));

  expect(screen.getByText(/^Reception · .* · Ìtura Gardens, Lekki$/)).toBeOnTheScreen();
  expect(screen.queryByText(/Engagement/)).toBeNull();
});

test.each([
  ['Checked in', engagement],
  ['Going', reception],
])(
  'a pass stored after the first entry reads %s by the current session',
  async (expected, current) => {
    jest.setSystemTime(new Date(current.startAt));

    await renderStoredPass(buildGoing({state: 'checked_in', checkedInSubEventIds: ['engagement']}));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
