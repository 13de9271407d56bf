import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CaptainState } from '@/lib/api/generated';
import type { OnlineToggle } from '@/lib/captain/useOnlineToggle';
import { useFormatter } from '@/lib/i18n/format';

import { LocationNotice } from './LocationNotice';
import { Panel } from './Panel';

export function IdlePanel({ state, toggle }: { state: CaptainState; toggle: OnlineToggle }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isOnline = state.is_online;

  return (
    <Panel
      footer={
        <Button
          flex={1}
          icon="power"
          variant={isOnline ? 'secondary' : 'primary'}
          title={t(isOnline ? 'captain.goOffline' : 'captain.goOnline')}
          isLoading={toggle.isPending}
          onPress={() => toggle.setOnline(!isOnline)}
        />
      }
    >
      <View className="flex-row items-center gap-3 py-1">
        <Picture illustration={isOnline ? 'magnifier' : 'scooter'} size={64} radius={32} fill="cream" />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {t(isOnline ? 'captain.waitingTitle' : 'captain.offlineTitle')}
          </Text>
          <Text color="muted">{t(isOnline ? 'captain.waitingMessage' : 'captain.offlineMessage')}</Text>
        </View>
      </View>
      <LocationNotice isOnline={isOnline} toggle={toggle} />
      {state.is_over_cash_limit && (
        <Notice tone="danger" icon="cash" message={t('captain.cashLimit', { limit: formatMoney(state.cash_limit) })} />
      )}
      {isOnline && <NotificationPermissionPrompt message={t('captain.notificationReason')} />}
    </Panel>
  );
}
