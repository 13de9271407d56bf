import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentBottomPadding } from '@/components/ui/screenHooks';
import { shadows } from '@/constants/theme';

/** The card below the map. Its content scrolls, and `footer` stays within reach of the thumb. */
export function Panel({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const paddingBottom = useContentBottomPadding();
  return (
    <View
      className="max-h-[72%] rounded-t-sheet bg-background pt-3"
      style={{ paddingBottom, boxShadow: shadows.floating }}
    >
      <ScrollView className="shrink grow-0" contentContainerClassName="gap-2.5 px-gutter pb-1">
        {children}
      </ScrollView>
      <View className="flex-row gap-2 px-gutter pt-2">{footer}</View>
    </View>
  );
}
