import { render, screen } from '@testing-library/react-native';

import { ListCell } from '@/components/ui/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 64 } } };

async function renderCell() {
  const onLayout = jest.fn();
  await render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  return { onLayout, handleLayout: screen.getByTestId('cell').props.onLayout };
}

test('a mounted row reports its layout', async () => {
  const { onLayout, handleLayout } = await renderCell();

  handleLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('a layout event that arrives after the row was removed is dropped', async () => {
  const { onLayout, handleLayout } = await renderCell();
  await screen.unmount();

  handleLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
