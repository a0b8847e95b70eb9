import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {registryScreens} from '../Registry/routes';
import {sprayScreens} from '../Spray/routes';
import {TransferCard} from './TransferCard';

const publicSlug = 'k7mq2xdp';
const details = {
  bankName: 'Wema Bank',
  accountNumber: '9812047736',
  accountName: 'ARIYA/OLAYINKA & SEGUN',
  showsSenderName: true,
};

describe('the host’s card', () => {
  const path = `/events/${buildEvent().id}/transfer-account`;
  const noAccount = {enabled: false, status: 'none', hideSenderNames: false, isDelayed: false};
  const activeAccount = {...noAccount, ...details, enabled: true, status: 'active', details};
  const findSwitch = () => screen.findByRole('switch', {name: 'Spray by bank transfer'});

  async function renderCard(account, event = buildEvent()) {
    mockServer.onGet(path).reply(200, account);
    mockServer.onPut(path).reply(200, account);
    const screens = (
      <Stack.Screen name="SpraySetup">
        {() => <TransferCard event={event} giftStyle="festive" />}
      </Stack.Screen>
    );
    const result = await renderScreen(screens, 'SpraySetup');
    await advanceTime(100);
    return result;
  }

  test('asks for an account when switched on', async () => {
    await renderCard(noAccount);

    fireEvent.press(await findSwitch());

    await waitFor(() => expect(getRequestBodies('put', path)).toEqual([{enabled: true}]));
  });

  test('shows the number once it has been created', async () => {
    await renderCard({...noAccount, enabled: true, status: 'creating'});
    await screen.findByText('Creating your account number…');

    mockServer.onGet(path).reply(200, activeAccount);

    expect(await screen.findByText('981 204 7736')).toBeOnTheScreen();
  });

  test('explains a refusal by Paystack, and retries', async () => {
    await renderCard({...noAccount, status: 'failed', failureReason: 'Paystack said no.'});
    expect(await screen.findByText('Paystack said no.')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getRequestBodies('put', path)).toEqual([{enabled: true}]);
  });

  test('leads a host without a bank account to its form', async () => {
    const {externalRoutes} = await renderCard(noAccount);
    mockServer.onPut(path).reply(409, {code: 'bank_account_required', message: 'Add one.'});

    fireEvent.press(await findSwitch());
    await pressButton('Add account');

    await waitFor(() => expect(externalRoutes).toMatchObject([{name: 'BankAccount'}]));
  });

  test('keeps the limit’s message on the card', async () => {
    await renderCard(noAccount);
    mockServer.onPut(path).reply(409, {code: 'transfer_account_limit', message: 'Only three.'});

    fireEvent.press(await findSwitch());
    await advanceTime(10_000);

    expect(screen.getByText('Only three.')).toBeOnTheScreen();
  });

  test('hides the senders’ names without resending the switch', async () => {
    await renderCard(activeAccount);

    fireEvent.press(await screen.findByRole('switch', {name: 'Hide senders’ names'}));

    await waitFor(() => expect(getRequestBodies('put', path)).toEqual([{hideSenderNames: true}]));
  });

  test('closes a number that is off after a confirmation', async () => {
    await renderCard({...activeAccount, enabled: false, details: undefined});
    mockServer.onDelete(path).reply(204);

    await pressButton('Close this number');
    await pressButton('Close number');

    await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
  });

  test('cannot be switched on for a draft', async () => {
    await renderCard(noAccount, buildEvent({status: 'draft'}));

    expect(await findSwitch()).toBeDisabled();
  });

  test('cannot be switched while offline', async () => {
    await renderCard(activeAccount);

    await goOffline();

    expect(await findSwitch()).toBeDisabled();
  });

  test('is not offered by a server without transfer accounts', async () => {
    await renderCard({...noAccount, status: 'unavailable'});

    expect(mockServer.history.get.map(({url}) => url)).toContain(path);
    expect(screen.queryByText('Spray by bank transfer')).toBeNull();
  });
});

describe('the giver’s tab', () => {
  const amounts = {presetsKobo: [1_000_00], minKobo: 100_00, maxKobo: 1_000_000_00};
  const selectTab = async name => fireEvent.press(await screen.findByRole('tab', {name}));

  function serveSprayPage(transferAccount) {
    const event = {title: 'Our wedding', themeColor: '#3434A8', coverPattern: 'adire-rings'};
    mockServer
      .onGet(`/spray-pages/${publicSlug}`)
      .reply(200, {...amounts, event, isOpen: true, hasRegistry: false, transferAccount});
  }

  function renderSpray() {
    serveSprayPage(details);
    return renderScreen(sprayScreens, 'Spray', {publicSlug});
  }

  test('copies the number without its spaces', async () => {
    const {device} = await renderSpray();

    await selectTab('Bank transfer');
    await pressButton('Copy account number');

    expect(device.sharing.copyText).toHaveBeenCalledWith('9812047736');
  });

  test('replaces Pay with the notice about the sender’s name', async () => {
    await renderSpray();

    await selectTab('Bank transfer');

    expect(screen.getByText('Your name appears on the big screen')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Pay/})).toBeNull();
  });

  test('returns to the form, with its message, when the host switches transfers off', async () => {
    await renderSpray();
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Dance well');
    await selectTab('Bank transfer');

    serveSprayPage(undefined);
    await advanceTime(6000);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Dance well');
  });

  test.each([
    [{id: 'fund-1', title: 'Honeymoon'}, /^Your transfer goes to “Honeymoon”/],
    [{id: 'fund-2', title: 'Our first home'}, /^It goes to “Our first home”/],
    [undefined, /^It reaches the host as a general gift/],
  ])('says on a fund’s page where a transfer goes when %j is featured', async (fund, expected) => {
    const funds = [
      {id: 'fund-1', title: 'Honeymoon', goalKobo: 800_000_00, raisedKobo: 0, percentage: 0},
    ];
    const transferAccount = {...details, fund};
    mockServer
      .onGet(`/registries/${publicSlug}`)
      .reply(200, {...amounts, isOpen: true, funds, items: [], transferAccount});
    await renderScreen(registryScreens, 'Contribute', {publicSlug, fundId: 'fund-1'});

    await selectTab('Bank transfer');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
