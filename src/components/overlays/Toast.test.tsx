import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {ToastHost} from './Toast';

test('toasts stay above the keyboard', async () => {
  render(<ToastHost />);
  fireEvent(screen.root, 'layout', {persist() {}, nativeEvent: {layout: {y: 0, height: 800}}});

  await act(async () =>
    DeviceEventEmitter.emit(
      Platform.select({ios: 'keyboardWillShow', android: 'keyboardDidShow'}),
      {
        endCoordinates: {screenY: 500, height: 300},
      },
    ),
  );

  expect(screen.root).toHaveStyle({paddingBottom: 300});
});
