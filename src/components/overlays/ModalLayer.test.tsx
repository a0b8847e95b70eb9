import {render, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {ModalLayer} from './ModalLayer';

// Unlike the mock in jest/setup.js, this one leaves the call of onDismiss to the test.
jest.mock('react-native/Libraries/Modal/Modal', () => ({__esModule: true, default: 'Modal'}));
jest.useFakeTimers();

async function runExitAnimation() {
  const finishClosing = jest.fn();
  render(<ModalLayer overlay={{isVisible: true, finishClosing}} position="bottom" />);
  screen.rerender(<ModalLayer overlay={{isVisible: false, finishClosing}} position="bottom" />);
  await waitFor(() => expect(screen.root).toHaveProp('visible', false), {timeout: 5000});
  return finishClosing;
}

test('the exit animation finishes closing on Android, but not on iOS', async () => {
  const finishClosing = await runExitAnimation();

  expect(finishClosing).toHaveBeenCalledTimes(Platform.select({android: 1, ios: 0}));
});

test('closing has finished once after the native dismissal', async () => {
  const finishClosing = await runExitAnimation();

  screen.root.props.onDismiss?.();

  expect(finishClosing).toHaveBeenCalledTimes(1);
});
