import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/lib/services';

type NotificationPermissionPromptProps = {
  /** What the user gains on this screen. */
  message?: string;
  /** Set where a refusal needs no reminder, because the in-app badge is enough. */
  isHiddenWhenDenied?: boolean;
};

/** Offers the system prompt, or the system settings after a refusal. Renders nothing once granted. */
export function NotificationPermissionPrompt({ message, isHiddenWhenDenied }: NotificationPermissionPromptProps) {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(useServices().localNotifications.permission);

  if (status === 'denied' && !isHiddenWhenDenied) return <PermissionNotice message={t('notifications.denied')} />;
  if (status !== 'undetermined') return null;
  return (
    <Notice icon="notifications" message={message ?? t('notifications.permissionReason')}>
      <Button isCompact variant="secondary" title={t('notifications.allow')} onPress={requestPermission} />
    </Notice>
  );
}
