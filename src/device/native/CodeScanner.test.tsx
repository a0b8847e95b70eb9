import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useCameraDevice} from 'react-native-vision-camera';
import {CodeScanner, maxRestartCount} from './CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));
jest.useFakeTimers();

function renderCodeScanner(cameraDevice) {
  useCameraDevice.mockReturnValue(cameraDevice);
  const handlers = {onCodeRead: jest.fn(), onUnavailable: jest.fn()};
  render(<CodeScanner isActive isTorchOn {...handlers} />);
  return handlers;
}

const runTimers = () => act(() => jest.runOnlyPendingTimers());

/** Returns whether the error replaced the camera view with a new one. */
function failCamera(code) {
  const camera = screen.root;
  fireEvent(camera, 'error', {code});
  runTimers();
  return {isRestarted: screen.root !== camera};
}

test('reports one code for a frame that shows several', () => {
  const {onCodeRead} = renderCodeScanner({hasTorch: true});

  screen.root.props.codeScanner.onCodeScanned([{value: 'first'}, {value: 'second'}]);

  expect(onCodeRead.mock.calls).toEqual([['first']]);
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('with hasTorch %s, sets the torch to "%s"', (hasTorch, expected) => {
  renderCodeScanner({hasTorch});

  fireEvent(screen.root, 'started');

  expect(screen.root).toHaveProp('torch', expected);
});

test('sets the torch again once a stopped camera has started', () => {
  renderCodeScanner({hasTorch: true});

  const torchValues = ['started', 'stopped', 'started'].map(eventName => {
    fireEvent(screen.root, eventName);
    return screen.root.props.torch;
  });

  expect(torchValues).toEqual(['on', 'off', 'on']);
});

test('waits for a camera that CameraX lists late', () => {
  const {onUnavailable} = renderCodeScanner(undefined);

  useCameraDevice.mockReturnValue({hasTorch: true});
  runTimers();

  expect(screen.root).toHaveProp('isActive', true);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports a phone without a back camera after the last restart', () => {
  const {onUnavailable} = renderCodeScanner(undefined);

  Array.from({length: maxRestartCount}).forEach(runTimers);

  expect(onUnavailable).toHaveBeenCalled();
});

test('restarts a camera that fails to initialize', () => {
  renderCodeScanner({hasTorch: true});

  expect(failCamera('unknown/unknown')).toEqual({isRestarted: true});
});

test.each([
  ['device/fatal-error', true],
  ['unknown/unknown', false],
  ['session/recoverable-error', false],
  ['device/camera-already-in-use', false],
])('for the error %s of a running camera, isRestarted is %s', (code, isRestarted) => {
  renderCodeScanner({hasTorch: true});
  fireEvent(screen.root, 'initialized');

  expect(failCamera(code)).toEqual({isRestarted});
});
