import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

type ConfirmSheetProps = Omit<SheetProps, 'children'> & {
  message: string;
  confirmTitle: string;
  onConfirm(): void;
  isLoading?: boolean;
  isDestructive?: boolean;
  children?: ReactNode;
};

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { message, confirmTitle, onConfirm, isLoading, isDestructive = true, children, ...sheetProps } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="ink-soft">{message}</Text>
      {children}
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        title={confirmTitle}
        isLoading={isLoading}
        // A second tap while the sheet slides away must not confirm again.
        onPress={() => sheetProps.isOpen && onConfirm()}
      />
      <Button variant="secondary" title={t('common.goBack')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
