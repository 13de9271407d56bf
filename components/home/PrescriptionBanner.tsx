import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openRequestForm } from '@/lib/pharmacy/requests';

export function PrescriptionBanner() {
  const { t } = useTranslation();
  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-card bg-rose p-4"
      onPress={() => openRequestForm({ kind: 'photo' })}
    >
      <Illustration name="memo" size={72} />
      <View className="flex-1">
        <Text variant="section">{t('home.prescription.title')}</Text>
        <Text color="ink-soft">{t('home.prescription.message')}</Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}
