import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';

/** Explains a denied permission. `children` holds the alternative that needs no permission. */
export function PermissionNotice({ message, children }: { message: string; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Notice icon="lock-closed" message={message}>
      <Button isCompact variant="secondary" title={t('common.openSettings')} onPress={() => Linking.openSettings()} />
      {children}
    </Notice>
  );
}
