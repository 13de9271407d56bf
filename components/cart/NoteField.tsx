import { useState } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

const MAX_NOTE_LENGTH = 500;

type NoteFieldProps = Pick<TextFieldProps, 'label' | 'placeholder' | 'multiline'> & {
  initialNote: string;
  onChange(note: string): void;
};

/** A note in a sheet. It holds its own text: props cross the sheet's portal a render late, which moves the cursor. */
export function NoteField({ initialNote, onChange, ...props }: NoteFieldProps) {
  const [text, setText] = useState(initialNote);
  return (
    <TextField
      {...props}
      maxLength={MAX_NOTE_LENGTH}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChange(newText);
      }}
    />
  );
}
