import {screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildAcceptedInvitation, buildInvitation} from '../../../jest/invitationFixtures';
import {mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {invitationScreens} from './routes';

const venue = '12, Adeola Odeku Street, Victoria Island';
const flyer = {coverUrl: 'https://ariya.example/images/1', coverWidth: 800, coverHeight: 1000};
const closedReplies = {replyBy: '2037-01-31', isPastReplyBy: true};

function renderInvitation(eventOverrides, invitation = buildInvitation()) {
  const event = buildEvent({role: 'guest', permissions: ['view_event'], ...eventOverrides});
  mockServer.onGet('/invitations').reply(200, buildPage([]));
  mockServer.onGet('/invitations/TOKEN').reply(200, {...invitation, event});
  return renderScreen(invitationScreens, 'Invitation', {token: 'TOKEN'});
}

test('the flyer keeps its proportions', async () => {
  await renderInvitation(flyer);

  expect(await screen.findByLabelText('Enlarge the flyer')).toHaveStyle({aspectRatio: 0.8});
});

test('the full photo is loaded only once the flyer is enlarged', async () => {
  const listUrls = () => screen.getAllByTestId('cached-image').map(image => image.props.url);
  await renderInvitation(flyer);
  await screen.findByLabelText('Enlarge the flyer');
  expect(listUrls()).not.toContain(flyer.coverUrl);

  await pressButton('Enlarge the flyer');

  await screen.findByLabelText('The event’s flyer');
  expect(listUrls()).toContain(flyer.coverUrl);
});

test('the venue is not split at a comma', async () => {
  await renderInvitation({venue});

  expect(await screen.findByText(venue)).toBeOnTheScreen();
});

test('Copy address copies the whole venue', async () => {
  const {device} = await renderInvitation({venue});

  await pressButton('Copy address');

  expect(device.sharing.copyText).toHaveBeenCalledWith(venue);
});

test('the livestream row opens the link', async () => {
  const livestreamUrl = 'https://live.example/wedding';
  const {device} = await renderInvitation({livestreamUrl}, buildAcceptedInvitation());

  await pressButton(/^Watch the livestream/);

  expect(device.sharing.openUrl).toHaveBeenCalledWith(livestreamUrl);
});

test('the reply-by day is shown while replies are open', async () => {
  await renderInvitation({replyBy: '2037-01-31', isPastReplyBy: false});

  expect(await screen.findByText('Reply by Sat 31 Jan 2037')).toBeOnTheScreen();
});

test('after the reply-by day the reason replaces Accept', async () => {
  await renderInvitation(closedReplies, buildInvitation({partySizeLimit: 0}));

  expect(await screen.findByText('Replies closed on Sat 31 Jan 2037')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Accept'})).toBeNull();
});

test('after the reply-by day a guest can still decline', async () => {
  await renderInvitation(closedReplies, buildInvitation({partySizeLimit: 0}));

  expect(await screen.findByRole('button', {name: 'Decline'})).toBeEnabled();
});
