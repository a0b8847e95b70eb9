import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {buildInviteLink} from '../../../../jest/inviteLinkFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {inviteLinkScreens} from '../routes';

const eventId = buildEvent().id;
const linksPath = `/events/${eventId}/invite-links`;
const mainLink = buildInviteLink();
const mainPath = `${linksPath}/${mainLink.id}`;
const choirLink = buildInviteLink({
  id: '6d0f3c52-0d0b-4d55-8f52-0a5d3a1c9e02',
  token: 'zzzzzzzzzzzz',
  isMain: false,
  groupName: 'Choir',
  seatLimit: 40,
});

async function renderShareScreen(links = [mainLink], eventOverrides = {}) {
  const event = buildEvent({status: 'published', ...eventOverrides});
  mockServer.onGet(`/events/${eventId}`).reply(200, event);
  mockServer.onGet(linksPath).reply(200, buildPage(links));
  mockServer.onPatch(mainPath).reply(200, mainLink);
  const result = await renderScreen(inviteLinkScreens, 'ShareInvitation', {eventId});
  await screen.findByText(`ariya.example/j/${mainLink.token}`);
  return result;
}

test('opens WhatsApp with the main link', async () => {
  const {device} = await renderShareScreen();

  await pressButton('Share on WhatsApp');

  expect(device.sharing.openUrl).toHaveBeenCalledWith(mainLink.whatsAppUrl);
});

test('copies the link without a connection', async () => {
  const {device} = await renderShareScreen();
  await goOffline();

  await pressButton('Copy link');

  expect(device.sharing.copyText).toHaveBeenCalledWith(mainLink.url);
});

test('shares the story picture that the server draws', async () => {
  const {device} = await renderShareScreen();
  mockServer.onGet(`${mainPath}/story-picture`).reply(200, {base64: 'AAAA'});

  await pressButton('Story picture');

  await waitFor(() =>
    expect(device.sharing.shareImage).toHaveBeenCalledWith({
      name: 'invitation.jpg',
      base64: 'AAAA',
    }),
  );
});

test('copies a group’s own link', async () => {
  const {device} = await renderShareScreen([buildInviteLink({isClosed: true}), choirLink]);

  await pressButton('Share the link for Choir');
  await pressButton('Copy link');

  await waitFor(() => expect(device.sharing.copyText).toHaveBeenCalledWith(choirLink.url));
});

test.each([
  ['a draft', {}, {status: 'draft'}, 'This event isn’t published yet'],
  ['a cancelled event', {}, {status: 'cancelled'}, 'This event was cancelled'],
  ['a past reply-by date', {}, {isPastReplyBy: true}, 'The reply-by date has passed'],
  ['a closed link', {isClosed: true}, {}, 'This link is closed'],
  ['a full link', {seatLimit: 5, takenSeatCount: 5}, {}, 'This link is full'],
])('gives the reason in place of sharing for %s', async (_name, link, event, expectedReason) => {
  await renderShareScreen([buildInviteLink(link)], event);

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Copy link'})).toBeNull();
});

test('creates a link for a group', async () => {
  await renderShareScreen();
  mockServer.onPost(linksPath).reply(201, choirLink);

  await pressButton('New link');
  fireEvent.changeText(screen.getByLabelText('Group'), 'Choir');
  fireEvent.changeText(screen.getByLabelText('Seat limit'), '40');
  await pressButton('Create link');

  expect(getRequestBodies('post', linksPath)).toEqual([
    {groupName: 'Choir', seatLimit: 40, maxPartySize: 2, requireApproval: false},
  ]);
});

test('emptying the seat limit removes it and changes nothing else', async () => {
  await renderShareScreen([buildInviteLink({seatLimit: 250})]);

  await pressButton(/^Seat limit/);
  fireEvent.changeText(screen.getByLabelText('Seat limit'), '');
  await pressButton('Save');

  expect(getRequestBodies('patch', mainPath)).toEqual([{seatLimit: 0}]);
});

test('a seat limit of 0 is refused, not saved as no limit', async () => {
  await renderShareScreen([buildInviteLink({seatLimit: 250})]);

  await pressButton(/^Seat limit/);
  fireEvent.changeText(screen.getByLabelText('Seat limit'), '0');
  await pressButton('Save');

  expect(screen.getByText(/^Enter a whole number/)).toBeOnTheScreen();
  expect(getRequestBodies('patch', mainPath)).toEqual([]);
});

test('leads to the requests that await approval', async () => {
  const {externalRoutes} = await renderShareScreen([buildInviteLink({pendingSeatCount: 3})]);

  await pressButton('Review');

  expect(externalRoutes).toEqual([{name: 'Guests', params: {eventId, filter: 'pending_request'}}]);
});
