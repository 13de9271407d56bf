import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { NotificationOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

import { CATEGORY_ICONS } from './categoryIcons';

export function NotificationCard({ notification, onPress }: { notification: NotificationOut; onPress(): void }) {
  const { t } = useTranslation();
  const { pickText, formatTime } = useFormatter();
  const isUnread = !notification.is_read;
  return (
    <Touchable className="flex-row gap-3 rounded-card bg-surface p-3" onPress={onPress}>
      <IconTile icon={CATEGORY_ICONS[notification.category]} tone={isUnread ? 'brand' : 'neutral'} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight={isUnread ? 'black' : 'bold'} color={isUnread ? 'ink' : 'ink-soft'} className="flex-1">
            {pickText(notification.title_ar, notification.title_en)}
          </Text>
          <Text variant="caption" color="muted">
            {formatTime(notification.created_at)}
          </Text>
          {isUnread && (
            <View role="img" aria-label={t('notifications.unread')} className="h-2.5 w-2.5 rounded-full bg-danger" />
          )}
        </View>
        <Text color={isUnread ? 'ink-soft' : 'muted'}>{pickText(notification.body_ar, notification.body_en)}</Text>
      </View>
    </Touchable>
  );
}
