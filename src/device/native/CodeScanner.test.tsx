import {fireEvent, render, screen} from '@testing-library/react-native';
import {useCameraDevice} from 'react-native-vision-camera';
import {CodeScanner} from './CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));

function renderCodeScanner(cameraDevice) {
  useCameraDevice.mockReturnValue(cameraDevice);
  const handlers = {onCodeRead: jest.fn(), onUnavailable: jest.fn()};
  render(<CodeScanner isActive isTorchOn {...handlers} />);
  return handlers;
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

  expect(screen.root).toHaveProp('torch', expected);
});

test('reports a phone without a back camera', () => {
  expect(renderCodeScanner(undefined).onUnavailable).toHaveBeenCalled();
});

test('reports a camera that fails to initialize', () => {
  const {onUnavailable} = renderCodeScanner({hasTorch: true});

  fireEvent(screen.root, 'error', {code: 'unknown/unknown'});

  expect(onUnavailable).toHaveBeenCalled();
});

test('reports a fatal error of a running camera', () => {
  const {onUnavailable} = renderCodeScanner({hasTorch: true});
  fireEvent(screen.root, 'initialized');

  fireEvent(screen.root, 'error', {code: 'device/fatal-error'});

  expect(onUnavailable).toHaveBeenCalled();
});

test.each(['unknown/unknown', 'session/recoverable-error', 'device/camera-already-in-use'])(
  'keeps a running camera after the error %s',
  code => {
    const {onUnavailable} = renderCodeScanner({hasTorch: true});
    fireEvent(screen.root, 'initialized');

    fireEvent(screen.root, 'error', {code});

    expect(onUnavailable).not.toHaveBeenCalled();
  },
);
