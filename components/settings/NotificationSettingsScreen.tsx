import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/notifications/categoryIcons';
import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { OptionalCategory } from '@/lib/api/generated';
import { getNotificationPreferencesOptions, updateNotificationPreferenceMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

const CATEGORIES: OptionalCategory[] = ['orders', 'prescriptions', 'bookings', 'listings', 'wallet'];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const preferencesQuery = useQuery(getNotificationPreferencesOptions());
  return (
    <ScrollScreen header={<Header title={t('settings.notifications')} />}>
      <NotificationPermissionPrompt />
      <Text color="ink-soft">{t('settings.notificationsIntro')}</Text>
      <QueryContent query={preferencesQuery} skeleton={<RowsSkeleton rowCount={CATEGORIES.length} />}>
        {({ muted_categories }) => (
          <>
            <RowGroup>
              {CATEGORIES.map((category) => (
                <CategorySwitch key={category} category={category} isMuted={muted_categories.includes(category)} />
              ))}
            </RowGroup>
            <Text variant="caption" color="muted">
              {t('settings.requiredNotifications')}
            </Text>
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function CategorySwitch({ category, isMuted }: { category: OptionalCategory; isMuted: boolean }) {
  const { t } = useTranslation();
  const update = useApiMutation({ ...updateNotificationPreferenceMutation(), invalidates: ['notifications'] });
  const isEnabled = !(update.isPending ? update.variables.body.is_muted : isMuted);
  return (
    <SwitchRow
      icon={CATEGORY_ICONS[category]}
      title={t(`settings.categories.${category}`)}
      subtitle={t(`settings.categoryHints.${category}`)}
      isSelected={isEnabled}
      onPress={() => update.mutate({ body: { category, is_muted: isEnabled } })}
    />
  );
}
