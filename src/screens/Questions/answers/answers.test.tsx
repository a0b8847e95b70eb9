import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {
  buildAcceptedInvitation,
  buildInvitation,
  noLinks,
} from '../../../../jest/invitationFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {mealQuestion, songQuestion} from '../../../../jest/questionFixtures';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildTier} from '../../../../jest/ticketFixtures';
import {Stack} from '../../../navigation/Stack';
import {discoverScreens} from '../../Discover/routes';
import {invitationScreens} from '../../Invitations/routes';
import {LinkReplyScreen} from '../../InviteLinks/reply/LinkReplyScreen';
import {ticketScreens} from '../../Tickets/routes';

const questions = [mealQuestion, songQuestion];
const replyPath = '/invitations/TOKEN/rsvp';
const answersPath = '/invitations/TOKEN/answers';
const publicEvent = buildEvent({visibility: 'public', role: 'visitor'});

async function renderInvitation(invitation) {
  mockServer.onGet('/invitations').reply(200, buildPage([]));
  mockServer.onGet('/invitations/TOKEN').reply(200, invitation);
  mockServer.onPost(replyPath).reply(200, buildAcceptedInvitation());
  mockServer.onPatch(answersPath).reply(204);
  await renderScreen(invitationScreens, 'Invitation', {token: 'TOKEN'});
}

async function chooseAnswer(name, index = 0) {
  fireEvent.press((await screen.findAllByRole('radio', {name}))[index]);
}

describe('a reply', () => {
  test('asks one short choice above Accept', async () => {
    await renderInvitation(buildInvitation({questions: [mealQuestion]}));

    await chooseAnswer('Amala');
    await pressButton('Accept');

    expect(getRequestBodies('post', replyPath)).toMatchObject([
      {rsvp: 'accepted', answers: {'meal-1': 'Amala'}},
    ]);
  });

  test('asks several questions after Accept', async () => {
    await renderInvitation(buildInvitation({questions}));

    await pressButton('Accept');
    await chooseAnswer('Amala');
    fireEvent.changeText(screen.getByLabelText(songQuestion.prompt), 'Sweet Mother');
    await pressButton('Send reply');

    expect(getRequestBodies('post', replyPath)).toMatchObject([
      {answers: {'meal-1': 'Amala', 'song-1': 'Sweet Mother'}},
    ]);
  });

  test('keeps what was typed when an answer is refused', async () => {
    await renderInvitation(buildInvitation({questions}));
    const message = 'Please answer this';
    mockServer
      .onPost(replyPath)
      .reply(400, {code: 'invalid_input', message, fields: {'answers.meal-1': message}});
    await pressButton('Accept');
    fireEvent.changeText(await screen.findByLabelText(songQuestion.prompt), 'Sweet Mother');

    await pressButton('Send reply');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sweet Mother')).toBeOnTheScreen();
  });

  test('asks nothing of a guest who declines', async () => {
    await renderInvitation(buildInvitation({questions}));

    await pressButton('Decline');

    expect(getRequestBodies('post', replyPath)).toEqual([{rsvp: 'declined'}]);
  });
});

describe('a guest who has answered', () => {
  beforeEach(async () => {
    const answers = {'meal-1': 'Amala', 'song-1': 'Sweet Mother'};
    await renderInvitation({...buildAcceptedInvitation({answers}), questions});
    await pressButton('Change answers');
  });

  test('sends only the changed answer', async () => {
    await chooseAnswer('Jollof rice');
    await pressButton('Save');

    expect(getRequestBodies('patch', answersPath)).toEqual([{answers: {'meal-1': 'Jollof rice'}}]);
  });

  test('can return to the saved answer after a lost response', async () => {
    mockServer.onPatch(answersPath).reply(504);
    await chooseAnswer('Jollof rice');
    await pressButton('Save');

    await chooseAnswer('Amala');
    await pressButton('Save');

    expect(getRequestBodies('patch', answersPath)[1]).toEqual({answers: {'meal-1': 'Amala'}});
  });
});

test('a request to attend sends its answers', async () => {
  const requestPath = `/events/${publicEvent.id}/attendance-requests`;
  mockServer
    .onGet(`/discover/${publicEvent.id}`)
    .reply(200, {event: {...publicEvent, questions}, hostName: 'Adé', links: noLinks});
  mockServer.onPost(requestPath).reply(201, {});
  await renderScreen(discoverScreens, 'PublicEvent', {eventId: publicEvent.id});

  await pressButton('Request to attend');
  await chooseAnswer('Amala');
  await pressButton('Send request');

  expect(getRequestBodies('post', requestPath)).toEqual([{answers: {'meal-1': 'Amala'}}]);
});

test('a ticket order sends the answers of each holder', async () => {
  const tier = buildTier({eventId: publicEvent.id});
  mockServer
    .onGet(`/events/${publicEvent.id}/ticket-catalog`)
    .reply(200, {event: publicEvent, tiers: [tier], questions});
  mockServer.onPost('/ticket-orders').reply(503);
  await renderScreen(ticketScreens, 'OrderSummary', {tier, quantity: 2});

  await chooseAnswer('Amala', 0);
  await chooseAnswer('Jollof rice', 1);
  await pressButton(/^Pay/);

  expect(getRequestBodies('post', '/ticket-orders')).toMatchObject([
    {attendeeAnswers: [{'meal-1': 'Amala'}, {'meal-1': 'Jollof rice'}]},
  ]);
});

test('a reply to an invite link sends its answers', async () => {
  const linkReplyPath = '/invite-links/LINK/replies';
  mockServer
    .onGet('/invite-links/LINK')
    .reply(200, {token: 'LINK', event: publicEvent, maxPartySize: 1, questions});
  mockServer.onPost(linkReplyPath).reply(503);
  const screens = <Stack.Screen name="LinkReply" component={LinkReplyScreen} />;
  await renderScreen(screens, 'LinkReply', {token: 'LINK', rsvp: 'accepted'});

  await chooseAnswer('Amala');
  await pressButton('Send reply');

  expect(getRequestBodies('post', linkReplyPath)).toMatchObject([{answers: {'meal-1': 'Amala'}}]);
});
