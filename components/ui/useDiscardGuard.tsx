import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the user leaves unsaved input. Render `discardSheet`, and call `allowLeaving` after a save. */
export function useDiscardGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat(): void } | null>(null);
  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, setBlockedNavigation);

  function allowLeaving(): void {
    setIsLeaving(true);
    disablePrevention();
  }

  const discardSheet = (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmTitle={t('common.discard')}
      isOpen={blockedNavigation !== null}
      onClose={() => setBlockedNavigation(null)}
      onConfirm={() => {
        setIsLeaving(true);
        setBlockedNavigation(null);
        blockedNavigation?.repeat();
      }}
    />
  );
  return { discardSheet, allowLeaving };
}
