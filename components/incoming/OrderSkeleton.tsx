import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { AmountsSkeleton, RowsSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/constants/theme';

function HeadingSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-3">
        <Skeleton height={20} width="45%" />
        <Skeleton height={12} width="70%" />
      </View>
      <Skeleton height={64} width={64} radius={32} />
    </View>
  );
}

export function OrderCardsSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1].map((index) => (
        <Card key={index} className="gap-4">
          <HeadingSkeleton />
          <Skeleton height={14} />
          <Skeleton height={14} />
          <Skeleton height={sizes.button} radius={radii.sheet} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function OrderDetailsSkeleton() {
  return (
    <>
      <Card>
        <HeadingSkeleton />
      </Card>
      <AmountsSkeleton />
      <RowsSkeleton rowCount={2} />
    </>
  );
}
