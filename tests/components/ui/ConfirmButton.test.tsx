import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ConfirmButton } from '@/components/ui/ConfirmButton';

test('a double tap confirms once', async () => {
  const onConfirm = jest.fn();
  await render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <BottomSheetModalProvider>
          <ConfirmButton
            title="Delete"
            sheetTitle="Delete it?"
            message="This is final."
            confirmTitle="Confirm"
            isLoading={false}
            onConfirm={onConfirm}
          />
        </BottomSheetModalProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  const confirmButton = await screen.findByRole('button', { name: 'Confirm' });

  await fireEvent.press(confirmButton);
  await fireEvent.press(confirmButton);

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
