import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { MedicalCenterOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

import { CenterPicture } from './CenterPicture';
import { ContactButtons } from './ContactButtons';

export function CenterContactCard({ center, hasDirections }: { center: MedicalCenterOut; hasDirections: boolean }) {
  const { pickName } = useFormatter();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <CenterPicture center={center} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="section">
            {pickName(center)}
          </Text>
          <Text variant="caption" color="muted">
            {center.address_text}
          </Text>
        </View>
      </View>
      <ContactButtons phone={center.phone} destination={hasDirections ? center : null} />
    </Card>
  );
}
