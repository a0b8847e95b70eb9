import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {ListRow} from './lists/ListRow';
import {Text} from './text/Text';

function setFontScale(fontScale) {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});
}

test.each([
  [1, 3],
  [1.15, undefined],
])('at font scale %d, the line limit of a row’s title is %s', (fontScale, expectedLimit) => {
  setFontScale(fontScale);

  render(<ListRow title="Chiamaka Nwosu" />);

  expect(screen.getByText('Chiamaka Nwosu').props.numberOfLines).toBe(expectedLimit);
});

test('text at twice the size gets twice the lines', () => {
  setFontScale(2);

  render(<Text numberOfLines={2}>Lekki</Text>);

  expect(screen.getByText('Lekki')).toHaveProp('numberOfLines', 4);
});

test('text that does not scale keeps its line limit', () => {
  setFontScale(2);

  render(
    <Text numberOfLines={1} allowFontScaling={false}>
      ₦500
    </Text>,
  );

  expect(screen.getByText('₦500')).toHaveProp('numberOfLines', 1);
});
