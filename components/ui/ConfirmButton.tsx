import { useDisclosure } from '@/hooks/useDisclosure';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

type ConfirmButtonProps = {
  title: string;
  sheetTitle: string;
  message: string;
  /** Defaults to `title`. */
  confirmTitle?: string;
  isCompact?: boolean;
  isLoading: boolean;
  onConfirm(): void;
};

/** A destructive action that asks first. Confirming closes the sheet, and the button shows the progress. */
export function ConfirmButton(props: ConfirmButtonProps) {
  const { sheetTitle, message, confirmTitle = props.title, onConfirm, ...buttonProps } = props;
  const sheet = useDisclosure();
  return (
    <>
      <Button {...buttonProps} variant="dangerText" onPress={sheet.open} />
      <ConfirmSheet
        title={sheetTitle}
        message={message}
        confirmTitle={confirmTitle}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={() => {
          sheet.close();
          onConfirm();
        }}
      />
    </>
  );
}
