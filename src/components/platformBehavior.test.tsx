import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {AccessibilityInfo, Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {i18n} from '../locales/i18n';
import {FieldError} from './inputs/FieldError';
import {ErrorNotice} from './indicators/Notice';
import {PhoneField} from './inputs/PhoneField';
import {ProgressBar} from './indicators/Progress';

const announceMessage = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announceMessage.mockClear());

test.each([
  ['FieldError', FieldError],
  ['ErrorNotice', ErrorNotice],
])('%s announces each new message where aria-live has no effect', (_, Component) => {
  render(<Component />);
  screen.rerender(<Component message="Enter a name." />);
  screen.rerender(<Component message="Enter a name." />);
  screen.rerender(<Component message="Use a shorter name." />);

  expect(announceMessage.mock.calls.map(([message]) => message)).toEqual(
    Platform.select({ios: ['Enter a name.', 'Use a shorter name.'], android: []}),
  );
});

test('a screen reader can focus a labelled progress bar', () => {
  render(<ProgressBar label="Honeymoon fund" value={1} total={4} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 25});
});

test('the country picker is padded where its own SafeAreaView has no effect', async () => {
  render(
    <SafeAreaInsetsContext value={{top: 24, bottom: 48, left: 0, right: 0}}>
      <I18nextProvider i18n={i18n}>
        <PhoneField onChange={jest.fn()} />
      </I18nextProvider>
    </SafeAreaInsetsContext>,
  );
  // The picker loads its countries asynchronously.
  await act(async () => {});

  expect(screen.UNSAFE_getByType(Modal).props.style).toEqual(
    Platform.select({android: {paddingTop: 24, paddingBottom: 48}}),
  );
});
