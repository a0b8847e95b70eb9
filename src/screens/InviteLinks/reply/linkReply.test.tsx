import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../../App';
import {createFakeDevice} from '../../../../jest/fakeDevice';
import {buildEvent, session} from '../../../../jest/fixtures';
import {buildAcceptedInvitation} from '../../../../jest/invitationFixtures';
import {buildSharedInvitation, linkToken} from '../../../../jest/inviteLinkFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, apiUrl, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {engagement, reception} from '../../../../jest/subEventFixtures';
import {inviteLinkScreens} from '../routes';

const linkPath = `/invite-links/${linkToken}`;
const repliesPath = `${linkPath}/replies`;
const invitation = buildAcceptedInvitation();
const reply = {inviteUrl: invitation.guest.inviteUrl, token: invitation.token, state: 'going'};
const verificationError = {code: 'verification_required', message: 'Confirm with a code.'};

function openLink(overrides = {}) {
  mockServer.onGet(linkPath).reply(200, buildSharedInvitation(overrides));
  mockServer.onPost('/auth/code').reply(204);
  return renderScreen(inviteLinkScreens, 'InviteLink', {token: linkToken});
}

async function replyWithListedContact() {
  await openLink();
  mockServer.onPost(repliesPath).replyOnce(403, verificationError);
  mockServer.onPost(repliesPath).reply(201, reply);
  await pressButton('Accept');
  await pressButton('Change');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '8035550177');
  await pressButton('Send reply');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
}

test('a signed-in guest replies with their account’s name and contact', async () => {
  await openLink();
  mockServer.onPost(repliesPath).reply(201, reply);

  await pressButton('Accept');
  await pressButton(/^Increase/);
  await pressButton('Send reply');

  const {displayName, phone} = session.user;
  expect(getRequestBodies('post', repliesPath)).toEqual([
    {name: displayName, phone, rsvp: 'accepted', partySize: 2},
  ]);
});

test.each([
  ['going', 'Pass'],
  ['awaiting_approval', 'Invitation'],
])('a reply in the state %s opens %s', async (state, expectedRoute) => {
  const {externalRoutes} = await openLink();
  mockServer.onPost(repliesPath).reply(201, {...reply, state});

  await pressButton('Accept');
  await pressButton('Send reply');

  expect(externalRoutes).toEqual([{name: expectedRoute, params: {token: reply.token}}]);
});

test('a listed contact replies again with the code that it is sent', async () => {
  await replyWithListedContact();

  await pressButton('Send reply');

  expect(getRequestBodies('post', '/auth/code')).toEqual([{phone: '+2348035550177'}]);
  expect(getRequestBodies('post', repliesPath)[1]).toMatchObject({code: '123456'});
});

test('correcting a mistyped contact drops its code', async () => {
  await replyWithListedContact();

  fireEvent.changeText(screen.getByLabelText('Phone number'), '8035550178');
  await pressButton('Send reply');

  expect(getRequestBodies('post', repliesPath)[1]).not.toHaveProperty('code');
});

test('a reply with an unknown outcome is repeated with the same key', async () => {
  await openLink();
  mockServer.onPost(repliesPath).reply(502);
  await pressButton('Accept');

  await pressButton('Send reply');
  await pressButton('Send reply');

  const [first, second] = mockServer.history.post.map(({headers}) => headers['Idempotency-Key']);
  expect(first).toBeDefined();
  expect(second).toBe(first);
});

test('a full link shows the reason in place of the buttons', async () => {
  const reason = 'Every seat on this link is taken';
  await openLink({restriction: {code: 'link_full', reason, isTemporary: false}});

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Accept'})).toBeNull();
});

test('a signed-out guest goes from the link to their pass', async () => {
  mockServer.onGet('/help-links').reply(200, {});
  mockServer.onGet(linkPath).reply(200, buildSharedInvitation());
  mockServer.onPost(repliesPath).reply(201, reply);
  mockServer.onGet(`/invitations/${reply.token}`).reply(200, invitation);
  const device = createFakeDevice();
  device.links.subscribe.mockImplementation(listener =>
    listener(`https://ariya.example/j/${linkToken}`),
  );
  render(<App deviceServices={device} apiUrl={apiUrl} />);
  await advanceTime(0);

  await pressButton('Accept');
  fireEvent.changeText(screen.getByLabelText('Your name'), invitation.guest.name);
  fireEvent.changeText(screen.getByLabelText('Phone number'), '8035550177');
  await pressButton('Send reply');

  expect(await screen.findByLabelText(/^QR pass/)).toBeOnTheScreen();
});

test('an acceptance can leave out a session', async () => {
  await openLink({event: buildEvent({subEvents: [engagement, reception]})});
  mockServer.onPost(repliesPath).reply(201, reply);

  await pressButton('Accept');
  fireEvent.press(await screen.findByRole('radio', {name: 'Decline Engagement'}));
  await pressButton('Send reply');

  expect(getRequestBodies('post', repliesPath)).toMatchObject([
    {rsvp: 'accepted', subEventReplies: {engagement: 'declined', reception: 'accepted'}},
  ]);
});
