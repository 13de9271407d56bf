import * as Haptics from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { CornerBadge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TabBarSpaceContext } from '@/components/ui/screenHooks';
import { Text } from '@/components/ui/Text';
import { colors, FAST_SPRING, shadows, sizes } from '@/constants/theme';
import { useDirection } from '@/lib/i18n';

const BOTTOM_GAP = 10;
const PADDING = 4;
/** In a narrower tab, a caption reaches the indicator's curved edge. */
const MIN_WIDE_TAB_WIDTH = 64;
const NARROW_LABEL_STYLE = { fontSize: 10.5, marginTop: -2 };
const FADE_COLORS = [`${colors.background}00`, colors.background, colors.background] as const;

type OutlinedIconName = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

export type Tab = { routeName: string; label: string; icon: OutlinedIconName; badgeCount?: number };

type FloatingTabsProps = { tabs: Tab[]; /** A round button beside the pill. */ accessory?: ReactNode };

export function FloatingTabs({ tabs, accessory }: FloatingTabsProps) {
  return (
    <TabBarSpaceContext value={sizes.tabBar + BOTTOM_GAP}>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} accessory={accessory} />}
      >
        {tabs.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarSpaceContext>
  );
}

function TabBar({ state, navigateToTab, insets, tabs, accessory }: BottomTabBarProps & FloatingTabsProps) {
  const direction = useDirection();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [barWidth, setBarWidth] = useState(0);
  const selectedIndex = tabs.findIndex((tab) => tab.routeName === state.routes[state.index]?.name);
  const tabWidth = Math.max(barWidth - 2 * PADDING, 0) / tabs.length;
  const offset = selectedIndex * tabWidth * (direction === 'rtl' ? -1 : 1);
  const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offset, FAST_SPRING) }] }));

  function selectTab({ routeName }: Tab): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    void Haptics.selectionAsync();
    navigateToTab(route.key);
  }

  if (isKeyboardVisible) return null;
  return (
    <View
      className="absolute inset-x-0 bottom-0 flex-row gap-2 px-3"
      style={{ paddingBottom: insets.bottom + BOTTOM_GAP }}
    >
      {/* Hides the content that scrolls beside and below the pill. */}
      <LinearGradient colors={FADE_COLORS} style={StyleSheet.absoluteFill} />
      <View
        role="tablist"
        className="h-tabBar flex-1 flex-row rounded-full bg-surface"
        style={{ padding: PADDING, boxShadow: shadows.floating }}
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      >
        <View className="absolute inset-y-1 start-1 flex-row">
          <Animated.View
            style={[{ width: tabWidth, borderRadius: sizes.tabBar, backgroundColor: colors.brand }, indicatorStyle]}
          />
        </View>
        {tabs.map((tab, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'ink' : 'muted';
          return (
            <Pressable
              key={tab.routeName}
              role="tab"
              aria-label={tab.badgeCount ? `${tab.label} (${tab.badgeCount})` : tab.label}
              aria-selected={isSelected}
              onPress={() => selectTab(tab)}
              className="flex-1 items-center justify-center pt-1"
            >
              <View>
                <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} color={color} />
                <CornerBadge count={tab.badgeCount} className="-top-1.5 start-5" />
              </View>
              <Text
                variant="caption"
                weight="bold"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={tabWidth < MIN_WIDE_TAB_WIDTH && NARROW_LABEL_STYLE}
              >
                {tab.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {accessory}
    </View>
  );
}
