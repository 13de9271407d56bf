import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

import { MapFrame } from './MapFrame';

const STEP_LABEL_WIDTHS = ['35%', '45%', '40%', '50%', '35%', '30%'] as const;

/** The layout of an order in progress: the map, the headline and the timeline. */
export function TrackingSkeleton() {
  const map = (
    <MapFrame>
      <View className="flex-1 bg-border" />
    </MapFrame>
  );
  return (
    <ScrollScreen hero={map}>
      <SkeletonGroup className="gap-4 pt-1.5">
        <Skeleton height={14} width="45%" />
        <Skeleton height={30} width="70%" />
        <Card className="gap-3">
          {STEP_LABEL_WIDTHS.map((width, index) => (
            <View key={index} className="flex-row items-center gap-3">
              <Skeleton height={24} width={24} />
              <Skeleton height={14} width={width} />
            </View>
          ))}
        </Card>
      </SkeletonGroup>
    </ScrollScreen>
  );
}
