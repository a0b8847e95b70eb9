import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {bankAccount} from '../../../jest/walletFixtures';
import {handoverScreens} from './routes';

const event = buildEvent();
const handoverPath = `/events/${event.id}/handover`;
const offerPath = '/me/handover-offers/offer-1';
const expiresAt = '2037-01-16T10:00:00Z';
const sentOffer = {name: '', phone: '+2348025550187', status: 'open', expiresAt};
const codeRefusal = {code: 'verification_required', message: 'Enter a new code first.'};
const terms = {
  balanceKobo: 574_800_00,
  offer: {...event, id: 'offer-1', hostName: 'Funke Adeyemi', eventStatus: 'published', expiresAt},
};

async function renderHandover(overrides = {}) {
  mockServer.onGet(`/events/${event.id}`).reply(200, event);
  mockServer.onGet(handoverPath).reply(200, {balanceKobo: 574_800_00, bankAccount, ...overrides});
  const rendered = await renderScreen(handoverScreens, 'Handover', {eventId: event.id});
  await screen.findByText('The wallet becomes theirs');
  return rendered;
}

async function pickContact(addresses) {
  const {device} = await renderHandover();
  device.pickers.pickContact.mockResolvedValueOnce({name: 'Bisi Akin', emails: [], ...addresses});
  await pressButton('From contacts');
}

async function enterContact() {
  fireEvent.changeText(screen.getByLabelText('Phone number'), '8025550187');
  await pressButton('Send handover request');
}

async function renderReceivedOffer(state = {status: 'open', terms}) {
  mockServer.onGet(offerPath).reply(200, {eventId: event.id, ...state});
  await renderScreen(handoverScreens, 'ReceivedOffer', {offerId: 'offer-1'});
}

describe('the host', () => {
  test('checks the contact before anything is sent', async () => {
    await renderHandover();

    await enterContact();

    expect(await screen.findByText(/signs in with \+234\s802\s555\s0187/)).toBeOnTheScreen();
    expect(mockServer.history.post).toHaveLength(0);
  });

  test('sends the confirmed contact', async () => {
    await renderHandover();
    mockServer.onPost(handoverPath).reply(200, event);

    await enterContact();
    await pressButton('Yes, send');

    await waitFor(() =>
      expect(getRequestBodies('post', handoverPath)).toEqual([{phone: '+2348025550187', name: ''}]),
    );
  });

  test('sends the name and number of a picked contact', async () => {
    mockServer.onPost(handoverPath).reply(200, event);
    await pickContact({phones: ['8025550187']});

    await pressButton('Send handover request');
    await pressButton('Yes, send');

    await waitFor(() =>
      expect(getRequestBodies('post', handoverPath)).toEqual([
        {phone: '+2348025550187', name: 'Bisi Akin'},
      ]),
    );
  });

  test.each([
    ['+234 906 555 0133', '906 555 0133'],
    ['bisi@example.com', 'bisi@example.com'],
  ])('chooses %s among the addresses of a contact', async (address, expected) => {
    await pickContact({
      phones: ['0802 555 0187', '+234 906 555 0133'],
      emails: ['bisi@example.com'],
    });

    await pressButton(address);

    expect(await screen.findByDisplayValue(expected)).toBeOnTheScreen();
  });

  test('is asked for a code when the last one is too old', async () => {
    await renderHandover();
    mockServer.onPost(handoverPath).reply(403, codeRefusal);

    await enterContact();
    await pressButton('Yes, send');

    expect(await screen.findByText('Confirm it’s you')).toBeOnTheScreen();
  });

  test('is told why the event cannot be offered', async () => {
    await renderHandover({refusal: 'This wallet still owes refunds.'});

    expect(screen.getByText('This wallet still owes refunds.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Send handover request'})).toBeDisabled();
  });

  test.each([
    ['declined', 'Your last request was declined'],
    ['expired', 'Your last request has expired'],
    ['open', 'Waiting for them to accept'],
  ])('sees that the offer is %s', async (status, expected) => {
    await renderHandover({offer: {...sentOffer, status}});

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('gets the form back after cancelling', async () => {
    await renderHandover({offer: sentOffer});
    mockServer.onDelete(handoverPath).reply(204);
    mockServer.onGet(handoverPath).reply(200, {balanceKobo: 0});

    await pressButton('Cancel request');
    await pressButton('Yes, cancel');

    expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  });
});

describe('the recipient', () => {
  test('is asked for a code when the last one is too old', async () => {
    await renderReceivedOffer();
    mockServer.onPost(`${handoverPath}/accept`).reply(403, codeRefusal);

    await pressButton('Accept event');

    expect(await screen.findByText('Confirm it’s you')).toBeOnTheScreen();
  });

  test('learns that an acceptance with a lost response took effect', async () => {
    await renderReceivedOffer();
    await screen.findByText('₦574,800 in the wallet is yours');
    mockServer.onPost(`${handoverPath}/accept`).timeout();
    mockServer.onGet(offerPath).reply(200, {eventId: event.id, status: 'accepted'});

    await pressButton('Accept event');

    expect(await screen.findByText('You’re the host now')).toBeOnTheScreen();
  });

  test('can only decline while the server would refuse', async () => {
    await renderReceivedOffer({status: 'open', terms: {...terms, refusal: 'Ask the host.'}});

    expect(await screen.findByRole('button', {name: 'Accept event'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Decline'})).toBeEnabled();
  });

  test('cannot accept offline', async () => {
    await renderReceivedOffer();
    await screen.findByText('Become the host');

    await goOffline();

    expect(screen.getByRole('button', {name: 'Accept event'})).toBeDisabled();
  });

  test.each([
    ['cancelled', 'The host cancelled this'],
    ['declined', 'You declined this event'],
    ['expired', 'This offer has expired'],
  ])('sees that the offer is %s', async (status, expected) => {
    await renderReceivedOffer({status});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
