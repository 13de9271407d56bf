import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

function NoteSheet() {
  const [note, setNote] = useState('');
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <BottomSheetModalProvider>
          <Sheet
            title="Order"
            isOpen
            onClose={jest.fn()}
            footer={<Button title={`Save ${note}`} onPress={jest.fn()} />}
          >
            <TextField label="Note" onChangeText={setNote} />
          </Sheet>
        </BottomSheetModalProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

test('the footer stays mounted when its content changes', async () => {
  await render(<NoteSheet />);
  const saveButton = await screen.findByRole('button', { name: /Save/ });

  await fireEvent.changeText(screen.getByLabelText('Note'), 'no onions');

  expect(saveButton).toBeOnTheScreen();
  expect(saveButton).toHaveTextContent('Save no onions');
});
