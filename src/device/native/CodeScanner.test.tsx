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

test('reports a camera error', () => {
  const {onUnavailable} = renderCodeScanner({hasTorch: true});

  fireEvent(screen.root, 'error', new Error('camera is in use'));

  expect(onUnavailable).toHaveBeenCalled();
});
