import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '../List';

jest.useFakeTimers();

function createList(data, drawDistance = 250) {
  return (
    <List
      data={data}
      drawDistance={drawDistance}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function updateList(data, drawDistance) {
  screen.rerender(createList(data, drawDistance));
  act(() => jest.runOnlyPendingTimers());
}

test('a layout event that arrives after the removal of its item is ignored', () => {
  render(createList([0, 1, 2]));
  const { onLayout } = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.style?.top === 200,
  ).props;

  updateList([0, 1]);

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } }),
  ).not.toThrow();
});

test('data shrinks and changes its order after cells have left the draw distance', () => {
  // React reports a render error here when its second attempt succeeds.
  const onError = jest.fn();
  process.once('uncaughtException', onError);
  const items = [...Array(14).keys()];
  render(createList(items));
  updateList(items);
  updateList(items, 0);

  updateList([3, 11, 7, 9, 10, 4, 5, 0, 8, 6, 2, 13], 0);

  expect(onError).not.toHaveBeenCalled();
});
