import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Specialty } from '@/lib/api/generated';

import { SpecialtySheet } from './SpecialtySheet';

export function ConsultationBanner({ onSelect }: { onSelect(specialty: Specialty | undefined): void }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Touchable onPress={sheet.open} className="flex-row items-center gap-3 rounded-card bg-ink p-4">
        <Picture illustration="stethoscope" size={52} radius={26} fill="brand" />
        <View className="flex-1">
          <Text variant="section" color="surface">
            {t('bookings.directory.consultTitle')}
          </Text>
          <Text variant="caption" color="muted-on-dark">
            {t('bookings.directory.consultMessage')}
          </Text>
        </View>
        <Icon name="chevron-forward" color="brand" />
      </Touchable>
      <SpecialtySheet hasAllOption isOpen={sheet.isOpen} onClose={sheet.close} onSelect={onSelect} />
    </>
  );
}
