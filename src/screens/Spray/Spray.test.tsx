import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {cancellationRestriction} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {sprayScreens} from './routes';

const publicSlug = 'k7mq2xdp';
const event = {title: 'Ọláyínká & Ṣẹ́gun', themeColor: '#3434A8', coverPattern: 'adire-rings'};
const checkout = {paymentId: 'payment-1', checkoutUrl: 'https://checkout.example/1'};
const notesPath = `/payments/${checkout.paymentId}/notes`;

function serveSprayPage(overrides = {}) {
  mockServer.onGet(`/spray-pages/${publicSlug}`).reply(200, {
    event,
    isOpen: true,
    presetsKobo: [200_00, 500_00, 1_000_00, 5_000_00],
    minKobo: 100_00,
    maxKobo: 1_000_000_00,
    hasRegistry: false,
    ...overrides,
  });
}

describe('Spray', () => {
  async function renderSpray(overrides, device) {
    serveSprayPage(overrides);
    mockServer.onPost('/sprays').reply(201, checkout);
    const result = await renderScreen(sprayScreens, 'Spray', {publicSlug}, device);
    await screen.findByText(event.title);
    await advanceTime(0);
    return result;
  }

  async function typeText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }

  async function enterCustomAmount(input) {
    await pressButton('Enter a custom amount');
    await typeText('Amount', input);
  }

  test('notices a pause and its end, and keeps the message', async () => {
    await renderSpray();
    await typeText('Message', 'Dance well');

    serveSprayPage({isOpen: false});
    await advanceTime(6000);
    expect(screen.getByText('Gifting is closed')).toBeOnTheScreen();

    serveSprayPage();
    await advanceTime(6000);
    expect(screen.getByDisplayValue('Dance well')).toBeOnTheScreen();
  });

  test('sends the chosen preset with the account’s name', async () => {
    await renderSpray();

    fireEvent.press(screen.getByRole('radio', {name: '₦5,000'}));
    await typeText('Message', 'Dance well');
    await pressButton('Pay ₦5,000');

    expect(getRequestBodies('post', '/sprays')).toEqual([
      {
        publicSlug,
        amountKobo: 5_000_00,
        displayName: 'Tola Adé',
        anonymous: false,
        message: 'Dance well',
      },
    ]);
  });

  test('opens the checkout', async () => {
    const {externalRoutes} = await renderSpray();

    await pressButton('Pay ₦1,000');

    expect(externalRoutes).toEqual([{name: 'Checkout', params: checkout}]);
  });

  test('shows the parsed custom amount on the pay button', async () => {
    await renderSpray();

    await enterCustomAmount('2.5k');

    expect(screen.getByRole('button', {name: 'Pay ₦2,500'})).toBeEnabled();
  });

  test.each([
    ['50', 'Enter an amount from ₦100 to ₦1,000,000.'],
    ['1,000,001', 'Enter an amount from ₦100 to ₦1,000,000.'],
    ['5.000', /ambiguous/],
  ])('refuses the custom amount %s', async (input, expectedError) => {
    await renderSpray();

    await enterCustomAmount(input);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Pay'})).toBeDisabled();
  });

  test('sends no name for an anonymous spray', async () => {
    await renderSpray();

    fireEvent.press(screen.getByRole('switch', {name: 'Give anonymously'}));
    await pressButton('Pay ₦1,000');

    expect(getRequestBodies('post', '/sprays')).toEqual([
      {publicSlug, amountKobo: 1_000_00, anonymous: true, message: ''},
    ]);
  });

  test('counts an emoji as one character', async () => {
    await renderSpray();

    await typeText('Message', '🎉'.repeat(140));

    expect(screen.getByText('140/140')).toBeOnTheScreen();
  });

  test('does not send a message of 141 characters', async () => {
    await renderSpray();

    await typeText('Message', 'a'.repeat(141));
    await pressButton('Pay ₦1,000');

    expect(screen.getByText('Your message can have at most 140 characters.')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/sprays')).toEqual([]);
  });

  test('keeps a message that the server refuses', async () => {
    await renderSpray();
    const message = 'Your message has a word that we can’t show on the board.';
    mockServer.onPost('/sprays').reply(400, {code: 'invalid_input', message, fields: {message}});

    await typeText('Message', 'You be mumu');
    await pressButton('Pay ₦1,000');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('You be mumu')).toBeOnTheScreen();
  });

  test('remembers the name after a restart', async () => {
    const {device, unmount} = await renderSpray();
    await typeText('Name on the board', 'Aunty T');
    await pressButton('Pay ₦1,000');
    unmount();

    await renderSpray({}, device);

    expect(await screen.findByDisplayValue('Aunty T')).toBeOnTheScreen();
  });

  test('has no pay button while gifting is closed', async () => {
    await renderSpray({isOpen: false});

    expect(screen.getByText('Gifting is closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Pay/})).toBeNull();
  });

  test('gives the reason for a final closure, and does not offer to check again', async () => {
    await renderSpray({isOpen: false, restriction: cancellationRestriction});

    expect(screen.getByText('This event was cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Check again')).toBeNull();
  });

  test('disables paying while offline', async () => {
    await renderSpray();

    await goOffline();

    expect(screen.getByRole('button', {name: 'Pay ₦1,000'})).toBeDisabled();
  });

  test('leads to the event’s funds and registry', async () => {
    const {externalRoutes} = await renderSpray({hasRegistry: true});

    await pressButton(/Funds & Registry/);

    expect(externalRoutes).toEqual([{name: 'GuestRegistry', params: {publicSlug}}]);
  });
});

describe('ThrowNotes', () => {
  async function renderNotes(overrides = {}) {
    const stack = {
      event,
      amountKobo: 5_000_00,
      noteCount: 10,
      noteKobo: 500_00,
      thrownCount: 0,
      publicSlug,
    };
    mockServer.onGet(notesPath).reply(200, {...stack, ...overrides});
    mockServer.onPut(notesPath).reply(204);
    await renderScreen(sprayScreens, 'ThrowNotes', {paymentId: checkout.paymentId});
    await screen.findByText('₦5,000 paid');
  }

  test('does not say that a hidden gift is on the board', async () => {
    await renderNotes({displayName: 'Heckler', hidden: true});

    expect(screen.queryAllByText(/Your gift is on the board/)).toHaveLength(0);
  });

  test('thanks the giver without notes in the calm style', async () => {
    await renderNotes({event: {...event, giftStyle: 'calm'}});

    expect(screen.getByRole('button', {name: 'Give again'})).toBeOnTheScreen();
    expect(screen.queryAllByText(/spray|notes/i)).toHaveLength(0);
  });

  async function swipeNote(distance = 120) {
    await act(async () => {
      const gesture = createGestureController('note-swipe');
      gesture.begin();
      gesture.activate();
      gesture.end({translationX: 0, translationY: -distance, velocityY: 0});
    });
    await advanceTime(0);
  }

  const getSentCounts = () => getRequestBodies('put', notesPath).map(body => body.thrownCount);

  test('throws one note for a swipe', async () => {
    await renderNotes({thrownCount: 3});

    await swipeNote();

    expect(screen.getByText('6 of 10 notes left')).toBeOnTheScreen();
    expect(getSentCounts()).toEqual([4]);
  });

  test('keeps a note that is released before 80 points', async () => {
    await renderNotes();

    await swipeNote(79);

    expect(screen.getByText('10 of 10 notes left')).toBeOnTheScreen();
  });

  test('batches quick swipes into one request', async () => {
    await renderNotes();

    for (let index = 0; index < 4; index++) {
      await swipeNote();
    }
    await advanceTime(1000);

    expect(getSentCounts()).toEqual([1, 4]);
  });

  test('keeps throwing while offline', async () => {
    await renderNotes();
    await goOffline();

    await swipeNote();
    await swipeNote();

    expect(screen.getAllByTestId('flying-note')).toHaveLength(2);
  });

  test('sends the total again after a failed request', async () => {
    await renderNotes();
    mockServer.onPut(notesPath).networkError();
    await swipeNote();
    await swipeNote();

    mockServer.onPut(notesPath).reply(204);
    await advanceTime(10_000);

    expect(getSentCounts()).toEqual([1, 2]);
  });

  test('throws every note with Spray all', async () => {
    await renderNotes();

    await pressButton('Spray all');

    expect(screen.getByText('10 notes thrown')).toBeOnTheScreen();
    expect(getSentCounts()).toEqual([10]);
  });

  test('opens the form with Spray again', async () => {
    await renderNotes({thrownCount: 10});
    serveSprayPage();

    await pressButton('Spray again');

    expect(await screen.findByText('You’re spraying')).toBeOnTheScreen();
  });
});
