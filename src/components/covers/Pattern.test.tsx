import {fireEvent, render, screen} from '@testing-library/react-native';
import {Image, View} from 'react-native';
import {coverPatterns, themeColors} from '../../constants/themes';
import {Pattern} from './Pattern';

function countTiles(pattern) {
  render(<Pattern pattern={pattern} themeColor={themeColors.teal} />);
  const layout = {width: 240, height: 240};
  fireEvent(screen.UNSAFE_getAllByType(View)[0], 'layout', {nativeEvent: {layout}});
  return screen.UNSAFE_queryAllByType(Image).length;
}

test.each(coverPatterns)('%s has a tile', pattern => {
  expect(countTiles(pattern)).toBe(1);
});

test('an unknown pattern shows the plain colour', () => {
  expect(countTiles('from-a-newer-server')).toBe(0);
});
