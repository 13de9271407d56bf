import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { renderWithSheets } from '@/tests/support/renderWithSheets';

test('a double tap confirms once', async () => {
  const onConfirm = jest.fn();
  await renderWithSheets(
    <ConfirmButton
      title="Delete"
      sheetTitle="Delete it?"
      message="This is final."
      confirmTitle="Confirm"
      isLoading={false}
      onConfirm={onConfirm}
    />,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  const confirmButton = await screen.findByRole('button', { name: 'Confirm' });

  await fireEvent.press(confirmButton);
  await fireEvent.press(confirmButton);

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
