import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({x: 0, y: 0, width: 400, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

const list = (rows: string[]) => (
  <FlashList data={rows} renderItem={({item}) => <Text>{item}</Text>} />
);

// Rows leave the Sync screen as they are sent. Without the patch this throws, which closes the app.
test('a list outlives the layout event of a row that has just left it', () => {
  render(list(['Trip end']));
  const {onLayout} = screen.UNSAFE_root.find(
    ({props}) => props.index === 0 && props.onLayout,
  ).props;
  screen.rerender(list([]));
  expect(() =>
    onLayout({nativeEvent: {layout: {width: 400, height: 60}}}),
  ).not.toThrow();
});
