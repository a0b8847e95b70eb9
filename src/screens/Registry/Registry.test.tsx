import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, cancellationRestriction} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {registryScreens} from './routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const publicSlug = 'k7m2xq9p';
const checkout = {paymentId: 'payment-1', checkoutUrl: 'https://checkout.example/1'};
const fund = {
  id: 'fund-1',
  eventId: event.id,
  title: 'Our first home',
  description: '',
  goalKobo: 1_500_000_00,
  raisedKobo: 900_000_00,
  percentage: 60,
  isFeatured: false,
  isArchived: false,
};
const item = {
  id: 'item-1',
  eventId: event.id,
  name: 'Dinner set',
  priceKobo: 45_000_00,
  quantity: 4,
  purchased: 2,
  reserved: 0,
  maxOrderQuantity: 2,
  isArchived: false,
};
const registry = {
  title: event.title,
  publicSlug,
  registryUrl: `https://ariya.example/s/${publicSlug}/gifts`,
  isOpen: true,
  presetsKobo: [5_000_00, 10_000_00],
  minKobo: 100_00,
  maxKobo: 10_000_000_00,
  funds: [fund],
  items: [item],
};

describe('a host', () => {
  function renderRegistry(overrides = {}) {
    mockServer.onGet(eventPath).reply(200, event);
    mockServer.onGet(`${eventPath}/registry`).reply(200, {...registry, ...overrides});
    return renderScreen(registryScreens, 'Registry', {eventId: event.id});
  }

  test('creates a fund for the big screen', async () => {
    await renderRegistry({funds: [], items: []});
    mockServer.onPost(`${eventPath}/funds`).reply(201, fund);

    await pressButton('Add fund');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Honeymoon');
    fireEvent.changeText(screen.getByLabelText('Goal'), '800,000');
    fireEvent.press(screen.getByRole('switch', {name: 'Show on the big screen'}));
    await pressButton('Save');

    await waitFor(() =>
      expect(getRequestBodies('post', `${eventPath}/funds`)).toEqual([
        {
          title: 'Honeymoon',
          goalKobo: 800_000_00,
          description: '',
          isFeatured: true,
          showsDirectAndPledged: false,
        },
      ]),
    );
  });

  test('saves the uploaded photo of an item', async () => {
    const {device} = await renderRegistry();
    const itemPath = `${eventPath}/registry-items/${item.id}`;
    device.pickers.pickImage.mockResolvedValue({name: 'plates.jpg', formValue: 'photo'});
    mockServer.onPost('/images').reply(201, {id: 'image-1', url: 'https://ariya.example/images/1'});
    mockServer.onPatch(itemPath).reply(200, item);

    await pressButton('Edit: Dinner set');
    await pressButton('Add photo');
    await screen.findByText('Change photo');
    await pressButton('Save');

    await waitFor(() =>
      expect(getRequestBodies('patch', itemPath)).toMatchObject([{imageId: 'image-1'}]),
    );
  });

  test('sees why a photo was refused', async () => {
    const {device} = await renderRegistry();
    device.pickers.pickImage.mockResolvedValue({name: 'plates.jpg', formValue: 'photo'});
    mockServer.onPost('/images').reply(413, {code: 'too_large', message: 'The limit is 10 MB.'});

    await pressButton('Add item');
    await pressButton('Add photo');

    expect(await screen.findByText('The limit is 10 MB.')).toBeOnTheScreen();
  });

  test('removes a fund after a confirmation', async () => {
    await renderRegistry();
    mockServer.onDelete().reply(204);

    await pressButton('Edit: Our first home');
    await pressButton('Remove');
    await screen.findByText('Remove Our first home?');
    await pressButton('Remove');

    await waitFor(() =>
      expect(mockServer.history.delete).toMatchObject([{url: `${eventPath}/funds/${fund.id}`}]),
    );
  });

  test('opens the gift book', async () => {
    const {externalRoutes} = await renderRegistry();

    await pressButton(/Gift book/);

    expect(externalRoutes).toEqual([{name: 'GiftBook', params: {eventId: event.id}}]);
  });
});

describe('a guest', () => {
  function renderRegistry(overrides = {}, paymentStatus = 'pending') {
    mockServer.onGet(`/registries/${publicSlug}`).reply(200, {...registry, ...overrides});
    mockServer.onGet('/payments/payment-1').reply(200, {status: paymentStatus});
    mockServer.onPost().reply(201, checkout);
    return renderScreen(registryScreens, 'GuestRegistry', {publicSlug});
  }

  test('sees progress past the goal', async () => {
    await renderRegistry({funds: [{...fund, raisedKobo: 1_800_000_00, percentage: 120}]});

    expect(await screen.findByText('120%')).toBeOnTheScreen();
  });

  test('sees only a percentage while amounts are hidden', async () => {
    const privateFund = {...fund, raisedKobo: undefined, goalKobo: undefined};

    await renderRegistry({funds: [privateFund, {...privateFund, id: 'fund-2'}], items: []});

    expect(await screen.findAllByText('60%')).toHaveLength(2);
    expect(screen.queryAllByText(/₦/)).toHaveLength(0);
  });

  test('sees direct gifts and pledges only of the fund that shows them', async () => {
    const parts = {directKobo: 100_000_00, pledgedKobo: 250_000_00, receivedKobo: 1_000_000_00};

    await renderRegistry({
      funds: [
        {...fund, ...parts},
        {...fund, id: 'fund-2'},
      ],
    });

    expect(await screen.findAllByText('Still pledged')).toHaveLength(1);
    expect(screen.getByText('₦250,000')).toBeOnTheScreen();
  });

  test('contributes anonymously without sending a name', async () => {
    await renderRegistry();

    await pressButton('Contribute: Our first home');
    fireEvent.press(await screen.findByRole('radio', {name: '₦10,000'}));
    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Pay ₦10,000');

    await waitFor(() =>
      expect(getRequestBodies('post', '/contributions')).toEqual([
        {publicSlug, fundId: fund.id, amountKobo: 10_000_00, anonymous: true, message: ''},
      ]),
    );
  });

  test('cannot pay less than the minimum', async () => {
    await renderRegistry();

    await pressButton('Contribute: Our first home');
    fireEvent.changeText(await screen.findByLabelText('Amount'), '50');
    fireEvent(screen.getByLabelText('Amount'), 'blur');

    expect(await screen.findByText('Enter an amount from ₦100 to ₦10,000,000.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Pay'})).toBeDisabled();
  });

  test('is told that a gift appears on the board', async () => {
    await renderRegistry();

    await pressButton('Buy: Dinner set');

    expect(await screen.findByText(/celebration board/i)).toBeOnTheScreen();
  });

  test('opens the checkout for two units of an item', async () => {
    const {externalRoutes} = await renderRegistry();

    await pressButton('Buy: Dinner set');
    await pressButton('Increase Quantity');
    await pressButton('Pay ₦90,000');

    await waitFor(() => expect(externalRoutes).toEqual([{name: 'Checkout', params: checkout}]));
  });

  test('sends the company for the receipt', async () => {
    await renderRegistry();
    await pressButton('Buy: Dinner set');
    await pressButton('Add a company to the receipt');
    fireEvent.changeText(screen.getByLabelText(/^Company name/), 'Kano Mills Ltd');

    await pressButton('Pay ₦45,000');

    await waitFor(() =>
      expect(getRequestBodies('post', '/registry-purchases')).toMatchObject([
        {companyName: 'Kano Mills Ltd'},
      ]),
    );
  });

  test('replaces an abandoned checkout when paying again', async () => {
    const {externalRoutes} = await renderRegistry();
    await pressButton('Buy: Dinner set');
    await pressButton('Pay ₦45,000');
    await waitFor(() => expect(externalRoutes).toHaveLength(1));

    await pressButton('Pay ₦45,000');

    await waitFor(() =>
      expect(getRequestBodies('post', '/registry-purchases')[1]).toMatchObject({
        previousPaymentId: 'payment-1',
      }),
    );
  });

  test('returns to the list after paying', async () => {
    const {navigation} = await renderRegistry({}, 'succeeded');

    await pressButton('Buy: Dinner set');
    await pressButton('Pay ₦45,000');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('GuestRegistry'));
  });

  test('cannot buy a gifted item', async () => {
    await renderRegistry({items: [{...item, purchased: 4, maxOrderQuantity: 0}]});

    expect(await screen.findByText('Gifted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Buy: Dinner set'})).not.toBeOnTheScreen();
  });

  test('cannot contribute once gifting is closed', async () => {
    await renderRegistry({isOpen: false, restriction: cancellationRestriction});

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Contribute: Our first home'})).toBeDisabled();
  });
});
