import {fireEvent, screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {eventSecret} from '../../../../jest/checkInFixtures';
import {nodeCrypto} from '../../../../jest/nodeServices';
import {expectText, openScanner, readCode, renderScanner} from '../../../../jest/renderScanner';
import {advanceTime, pressButton} from '../../../../jest/renderScreen';
import {linkPort} from '../../../sync/lan/GateLink';
import {unreachableTimeoutMs} from '../../../sync/lan/LanClient';
import {createLinkCode, createLinkSigner} from '../../../sync/lan/linkCode';

const address = {host: '127.0.0.1', port: linkPort};
const buildLinkCode = (secret = eventSecret) =>
  createLinkCode(createLinkSigner(nodeCrypto, secret), address);

async function startLink() {
  await pressButton('Link gates');
  await pressButton('Start link on this phone');
}

test('the QR code holds an entered address when the phone reports none', async () => {
  const {device} = await renderScanner();
  device.sockets.findLocalHost.mockResolvedValue(undefined);
  await startLink();

  fireEvent.changeText(screen.getByLabelText('Link address'), address.host);

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(buildLinkCode());
});

test('the QR code appears when the hotspot is turned on later', async () => {
  const {device} = await renderScanner();
  device.sockets.findLocalHost.mockResolvedValueOnce(undefined);

  await startLink();

  expect(await screen.findByLabelText('QR code that links another gate')).toBeOnTheScreen();
});

test('a gate that cannot reach the LAN server starts a new link in one tap', async () => {
  await renderScanner();
  await readCode(buildLinkCode());
  await advanceTime(unreachableTimeoutMs);
  await expectText('Can’t reach the phone that links the gates');

  await pressButton('Start a new link here');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(buildLinkCode());
});

test('scanning the link code connects to its address', async () => {
  const {device} = await renderScanner();

  await readCode(buildLinkCode());

  expect(device.sockets.connect).toHaveBeenCalledWith(address);
  await expectText('Connecting to the other gates…');
});

test('the link code of another event opens no connection', async () => {
  const {device} = await renderScanner();

  await readCode(buildLinkCode('b2'.repeat(32)));

  await expectText('This link is for another event');
  expect(device.sockets.connect).not.toHaveBeenCalled();
});

test('a malformed address is refused', async () => {
  await renderScanner();
  await pressButton('Link gates');
  await pressButton('Join by address');

  fireEvent.changeText(screen.getByLabelText('Link address'), '127.0.0');
  await pressButton('Join');

  await expectText('Enter four numbers with dots between them.');
});

test('closing the scanner stops listening', async () => {
  const {device, unmount} = await renderScanner();
  await startLink();
  const tcpServer = await device.sockets.listen.mock.results[0].value;

  unmount();

  expect(tcpServer.close).toHaveBeenCalled();
});

test('the link resumes after a restart', async () => {
  const {device, unmount} = await renderScanner();
  await startLink();
  unmount();

  await openScanner(device);

  await expectText('Waiting for other gates');
});
