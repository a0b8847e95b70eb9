import {fireEvent, render, screen} from '@testing-library/react-native';
import {CachedImage, DatePicker, Gradient} from './views';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-linear-gradient', () => 'LinearGradient');

test('the date picker reports the chosen date', () => {
  const onChange = jest.fn();
  render(<DatePicker value={new Date(0)} timeZoneOffsetMinutes={60} onChange={onChange} />);

  fireEvent(screen.root, 'dateChange', new Date(1000));

  expect(onChange).toHaveBeenCalledWith(new Date(1000));
});

test('a gradient lets touches through', () => {
  render(<Gradient colors={[]} />);

  expect(screen.root.props.pointerEvents).toBe('none');
});

test('a cached image loads its URL', () => {
  render(<CachedImage url="https://ariya.example/images/1" />);

  expect(screen.root.props.source).toEqual({uri: 'https://ariya.example/images/1'});
});
