import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { IllustrationName } from '@/constants/illustrations';

type BalanceCardProps = {
  label: string;
  figure: string;
  detail?: string;
  illustration: IllustrationName;
  children?: ReactNode;
};

export function BalanceCard({ label, figure, detail, illustration, children }: BalanceCardProps) {
  return (
    <Card isDark className="gap-3 p-5">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text color="muted-on-dark">{label}</Text>
          <Text variant="figure" color="brand" numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
          {detail !== undefined && <Text color="surface">{detail}</Text>}
        </View>
        <Illustration name={illustration} size={68} />
      </View>
      {children}
    </Card>
  );
}
