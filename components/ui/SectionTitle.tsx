import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2 pt-1">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}
