import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { renderWithSheets } from '@/tests/support/renderWithSheets';

function NoteSheet() {
  const [note, setNote] = useState('');
  return (
    <Sheet title="Order" isOpen onClose={jest.fn()} footer={<Button title={`Save ${note}`} onPress={jest.fn()} />}>
      <TextField label="Note" onChangeText={setNote} />
    </Sheet>
  );
}

test('the footer stays mounted when its content changes', async () => {
  await renderWithSheets(<NoteSheet />);
  const saveButton = await screen.findByRole('button', { name: /Save/ });

  await fireEvent.changeText(screen.getByLabelText('Note'), 'no onions');

  expect(saveButton).toBeOnTheScreen();
  expect(saveButton).toHaveTextContent('Save no onions');
});
