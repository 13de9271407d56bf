import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollThreshold } from './CompactBar';
import { Header } from './Header';
import { ScrollScreen } from './Screen';

/** The height of the header plus that of the rounded edge, which both overlap the cover. */
const COVER_OVERLAP = 92;

type CoverScreenProps = {
  /** Appears in the header once the cover has scrolled away. */
  title: string;
  action?: ReactNode;
  /** Excludes the status bar, which `renderCover` receives as part of `height`. */
  coverHeight: number;
  renderCover(height: number): ReactNode;
  footer?: ReactNode;
  onRefresh(): Promise<unknown>;
  children: ReactNode;
};

/** A scrolling screen that starts with a picture, under a header that stays in view. */
export function CoverScreen({ title, action, coverHeight, renderCover, ...screenProps }: CoverScreenProps) {
  const insets = useSafeAreaInsets();
  const { isPastThreshold, handleScroll } = useScrollThreshold(coverHeight - COVER_OVERLAP);
  const hero = (
    <>
      {renderCover(coverHeight + insets.top)}
      <View className="-mt-6 h-6 rounded-t-sheet bg-background" />
    </>
  );
  return (
    <View className="flex-1">
      <ScrollScreen {...screenProps} hero={hero} onScroll={handleScroll} />
      <View className={`absolute inset-x-0 top-0 ${isPastThreshold ? 'bg-background' : ''}`}>
        {/* Keeps the dark status bar legible over a dark photo. */}
        <View className="absolute inset-x-0 top-0 bg-background/70" style={{ height: insets.top }} />
        <Header title={isPastThreshold ? title : ''} action={action} />
      </View>
    </View>
  );
}
