import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { DayHeading } from '@/components/ui/DayHeading';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { NotificationOut } from '@/lib/api/generated';
import { listNotificationsInfiniteOptions, markAllNotificationsReadMutation } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { buildNotificationLink, useUnreadCount } from '@/lib/notifications/inbox';
import { useOpenNotification } from '@/lib/notifications/useOpenNotification';

import { NotificationCard } from './NotificationCard';
import { NotificationPermissionPrompt } from './NotificationPermissionPrompt';

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...CURSOR_PAGINATION, staleTime: 0 });
  const openNotification = useOpenNotification();

  function renderNotification(notification: NotificationOut, index: number, notifications: NotificationOut[]) {
    return (
      <View className="gap-2">
        <DayHeading
          createdAt={notification.created_at}
          previousCreatedAt={notifications[index - 1]?.created_at}
          action={index === 0 && <MarkAllReadButton />}
        />
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(buildNotificationLink(notification))}
        />
      </View>
    );
  }

  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('settings.notifications')}
      onPress={() => router.push('/settings/notifications')}
    />
  );
  return (
    <Screen header={<Header title={t('notifications.title')} action={settingsButton} />}>
      <PagedList
        query={query}
        header={<NotificationPermissionPrompt />}
        renderItem={renderNotification}
        empty={
          <EmptyState
            illustration="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          >
            <Button title={t('common.goHome')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const update = useApiMutation({ ...markAllNotificationsReadMutation(), invalidates: ['notifications'] });
  if (unreadCount === 0) return null;
  return (
    <Button
      isCompact
      variant="text"
      icon="checkmark-done"
      title={t('notifications.markAllRead')}
      isLoading={update.isPending}
      onPress={() => update.mutate({})}
    />
  );
}
