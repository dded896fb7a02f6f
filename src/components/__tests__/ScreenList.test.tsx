import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenList } from '../ScreenList';

// FlashList updates its state in an animation frame, which would run after the test.
jest.useFakeTimers();

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 77 } } };

function createList(data, onCommitLayoutEffect) {
  return (
    <ScreenList
      data={data}
      renderItem={({ item }) => <Text>{item}</Text>}
      onCommitLayoutEffect={onCommitLayoutEffect}
    />
  );
}

function getCellLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

describe('ScreenList', () => {
  it('ignores a layout event that arrives after its row was removed', () => {
    render(createList(['First', 'Second']));
    const handleLayout = getCellLayoutHandler('Second');

    screen.rerender(createList(['First']));

    expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
  });

  it('lays the list out again when a row changes size', () => {
    const onCommitLayoutEffect = jest.fn();
    render(createList(['First'], onCommitLayoutEffect));
    onCommitLayoutEffect.mockClear();

    act(() => getCellLayoutHandler('First')(LAYOUT_EVENT));

    expect(onCommitLayoutEffect).toHaveBeenCalled();
  });
});
