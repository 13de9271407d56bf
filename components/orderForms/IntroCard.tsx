import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { IllustrationName } from '@/constants/illustrations';

type IntroCardProps = { illustration: IllustrationName; title: string; message: string };

export function IntroCard({ illustration, title, message }: IntroCardProps) {
  return (
    <Card isDark className="flex-row items-center gap-3">
      <Picture illustration={illustration} size={64} fill="cream" />
      <View className="flex-1">
        <Text variant="section" color="surface">
          {title}
        </Text>
        <Text variant="caption" color="muted-on-dark">
          {message}
        </Text>
      </View>
    </Card>
  );
}
