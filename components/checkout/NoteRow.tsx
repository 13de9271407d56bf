import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';

const MAX_NOTE_LENGTH = 500;

type NoteProps = { value: string; onChange(note: string): void };

export function NoteRow({ value, onChange }: NoteProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Row
        icon="chatbox-ellipses"
        title={t(value ? 'checkout.note' : 'checkout.addNote')}
        subtitle={value}
        onPress={sheet.open}
      />
      <Sheet title={t('checkout.addNote')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <NoteField value={value} onChange={onChange} />
        <Button title={t('checkout.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}

/** Holds its own text: a value from outside the sheet's portal arrives a render late, which moves the cursor. */
function NoteField({ value, onChange }: NoteProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  return (
    <TextField
      multiline
      label={t('checkout.note')}
      placeholder={t('checkout.notePlaceholder')}
      maxLength={MAX_NOTE_LENGTH}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChange(newText);
      }}
    />
  );
}
