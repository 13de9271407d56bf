import { type ReactNode, use, useState } from 'react';
import { RefreshControl, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';

import { TabBarSpaceContext, useContentBottomPadding, usePullToRefresh } from './screenHooks';

/** The frame of a screen whose body scrolls by itself, such as a list or a map. */
export function Screen({ header, children }: { header?: ReactNode; children: ReactNode }) {
  return (
    <View className="flex-1 bg-background">
      {header}
      {children}
    </View>
  );
}

/** An opaque bar for a screen's main action, above the keyboard and the home indicator. */
export function ActionBar({ children }: { children: ReactNode }) {
  const bottomSpace = useSafeAreaInsets().bottom + use(TabBarSpaceContext);
  return (
    <KeyboardStickyView offset={{ opened: bottomSpace }}>
      <View className="gap-2 bg-background px-gutter pt-2" style={{ paddingBottom: bottomSpace + 12 }}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

type ScrollScreenProps = Pick<ScrollViewProps, 'onScroll'> & {
  header?: ReactNode;
  /** Scrolls with the content, without a gutter. */
  hero?: ReactNode;
  /** The content of an `ActionBar`. */
  footer?: ReactNode;
  /** Extra height that stays visible below the focused field, such as for its suggestions. */
  fieldClearance?: number;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
};

/** A screen whose content scrolls, and keeps the focused field above the keyboard and the footer. */
export function ScrollScreen(props: ScrollScreenProps) {
  const { header, hero, footer, fieldClearance = 0, onRefresh, onScroll, children } = props;
  const refreshProps = usePullToRefresh(onRefresh);
  const bottomPadding = useContentBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + fieldClearance + 2 * sizes.gutter}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      >
        {hero}
        <View className="gap-3 px-gutter" style={{ paddingBottom: footer ? sizes.gutter : bottomPadding }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <ActionBar>
          <View className="gap-2" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </View>
        </ActionBar>
      )}
    </Screen>
  );
}
