import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ChipsSkeleton, GridSkeleton, Skeleton } from '@/components/ui/Skeleton';

import { COVER_HEIGHT } from './VendorHeader';

export function VendorSkeleton() {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <Skeleton height={COVER_HEIGHT + insets.top} radius={0} />
      <View className="absolute start-gutter" style={{ top: insets.top + 12 }}>
        <BackButton />
      </View>
      <View className="-mt-6 flex-1 gap-5 overflow-hidden rounded-t-sheet bg-background px-gutter pt-6">
        <Skeleton height={24} width="55%" />
        <Skeleton height={16} width="70%" />
        <ChipsSkeleton />
        <GridSkeleton />
      </View>
    </Screen>
  );
}
