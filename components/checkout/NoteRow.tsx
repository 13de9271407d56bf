import { useTranslation } from 'react-i18next';

import { NoteField } from '@/components/cart/NoteField';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';

type NoteRowProps = { isForVendor: boolean; value: string; onChange(note: string): void };

/** The vendor reads the note. An order without a vendor passes it to the captain. */
export function NoteRow({ isForVendor, value, onChange }: NoteRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const recipient = isForVendor ? 'vendor' : 'captain';
  return (
    <>
      <Row
        icon="chatbox-ellipses"
        title={t(value ? `checkout.notes.${recipient}.label` : 'checkout.addNote')}
        subtitle={value}
        onPress={sheet.open}
      />
      <Sheet title={t('checkout.addNote')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <NoteField
          multiline
          label={t(`checkout.notes.${recipient}.label`)}
          placeholder={t(`checkout.notes.${recipient}.placeholder`)}
          initialNote={value}
          onChange={onChange}
        />
        <Button title={t('checkout.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
