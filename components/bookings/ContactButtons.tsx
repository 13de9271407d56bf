import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { callPhone, openDirections } from '@/lib/externalApps';
import type { Coordinates } from '@/lib/services/map';

export function ContactButtons({ phone, destination }: { phone: string; destination?: Coordinates | null }) {
  const { t } = useTranslation();
  const buttonProps = { isCompact: true, variant: 'subtle', flex: 1 } as const;
  return (
    <View className="flex-row gap-2">
      <Button {...buttonProps} icon="call" title={t('common.call')} onPress={() => callPhone(phone)} />
      {destination && (
        <Button
          {...buttonProps}
          icon="navigate"
          title={t('common.directions')}
          onPress={() => openDirections(destination)}
        />
      )}
    </View>
  );
}
