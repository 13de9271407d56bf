import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';

import { Card } from './Card';
import { Illustration } from './Illustration';
import { Text } from './Text';

type FigureCardProps = {
  label: string;
  figure: string;
  detail?: string;
  illustration: IllustrationName;
  children?: ReactNode;
};

/** The dark card that holds a screen's key figure. */
export function FigureCard({ label, figure, detail, illustration, children }: FigureCardProps) {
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
