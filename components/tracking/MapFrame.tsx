import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/Header';
import { sizes } from '@/constants/theme';

const HEIGHT_FRACTION = 0.42;
const EXPANDED_HEIGHT_FRACTION = 0.8;
const BUTTON_MARGIN = 12;

/** The height that the status bar and the buttons cover at the top of the map. */
export function useMapTopInset(): number {
  return useSafeAreaInsets().top + BUTTON_MARGIN + sizes.control;
}

type MapFrameProps = { isExpanded?: boolean; /** Opposite the back button. */ action?: ReactNode; children: ReactNode };

/** The top of the tracking screen: its map, the buttons above it and the rounded edge of the content below. */
export function MapFrame({ isExpanded, action, children }: MapFrameProps) {
  const height = useWindowDimensions().height * (isExpanded ? EXPANDED_HEIGHT_FRACTION : HEIGHT_FRACTION);
  const top = useSafeAreaInsets().top + BUTTON_MARGIN;
  return (
    <View style={{ height }}>
      {children}
      <View className="absolute start-gutter" style={{ top }}>
        <BackButton />
      </View>
      <View className="absolute end-gutter" style={{ top }}>
        {action}
      </View>
      <View className="absolute inset-x-0 -bottom-px h-6 rounded-t-sheet bg-background" />
    </View>
  );
}
