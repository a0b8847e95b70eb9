import {render, screen, waitFor} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Animated, Platform, TextInput} from 'react-native';
import {i18n} from '../../locales/i18n';
import {SearchField} from '../inputs/SearchField';
import {TextField} from '../inputs/TextField';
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

test('every animation runs on the native thread', async () => {
  const startTiming = jest.spyOn(Animated, 'timing');

  await runExitAnimation();

  expect(new Set(startTiming.mock.calls.map(([, config]) => config.useNativeDriver))).toEqual(
    new Set([true]),
  );
});

test.each([
  ['TextField', TextField],
  ['SearchField', SearchField],
])('a %s with autoFocus is focused only once the modal is shown', async (_, Field) => {
  const focusInput = TextInput.prototype.focus.mockClear();

  render(
    <I18nextProvider i18n={i18n}>
      <ModalLayer overlay={{isVisible: true}} position="bottom">
        <Field label="Name" value="" autoFocus />
      </ModalLayer>
    </I18nextProvider>,
  );

  expect(focusInput).not.toHaveBeenCalled();
  await waitFor(() => expect(focusInput).toHaveBeenCalledTimes(1));
});
