import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';

import { Card } from './Card';
import { Picture } from './Illustration';
import { Text } from './Text';

type SummaryCardProps = { illustration: IllustrationName; title: string; subtitle: string; children?: ReactNode };

/** The dark card at the top of a form or request. `children` is its key figure. */
export function SummaryCard({ illustration, title, subtitle, children }: SummaryCardProps) {
  return (
    <Card isDark className="flex-row items-center gap-3">
      <Picture illustration={illustration} size={52} fill="brand" />
      <View className="flex-1">
        <Text weight="bold" color="surface">
          {title}
        </Text>
        <Text variant="caption" color="muted-on-dark">
          {subtitle}
        </Text>
      </View>
      {children}
    </Card>
  );
}
