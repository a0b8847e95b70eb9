import {FlashList} from '@shopify/flash-list';
import {render} from '@testing-library/react-native';
import {View} from 'react-native';

test('a layout event for a row that has left the list is ignored', () => {
  jest.useFakeTimers();
  const layoutHandlers = [];
  function Cell({index, onLayout}) {
    layoutHandlers[index] = onLayout;
    return <View />;
  }
  const props = {renderItem: () => null, CellRendererComponent: Cell};
  const {rerender} = render(<FlashList {...props} data={['first', 'second']} />);

  rerender(<FlashList {...props} data={['first']} />);

  const layoutEvent = {nativeEvent: {layout: {width: 320, height: 56}}};
  expect(() => layoutHandlers[1](layoutEvent)).not.toThrow();
});
