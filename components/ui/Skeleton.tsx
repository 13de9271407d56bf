import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { type ColorName, colors, radii, sizes } from '@/constants/theme';

import { Card } from './Card';

type SkeletonProps = { height: number; width?: DimensionValue; radius?: number; color?: ColorName };

/** One pulsing block. */
export function Skeleton({ height, width = '100%', radius = radii.thumbnail, color = 'border' }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[{ height, width, borderRadius: radius, backgroundColor: colors[color] }, animatedStyle]} />
  );
}

/** Announces its blocks to screen readers as one loading indicator. */
export function SkeletonGroup({ className = 'gap-3', children }: { className?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className={className}>
      {children}
    </View>
  );
}

function Repeat({ count, children }: { count: number; children: ReactNode }) {
  return Array.from({ length: count }, (_, index) => <View key={index}>{children}</View>);
}

function PictureRow({ pictureSize, color }: { pictureSize: number; color?: ColorName }) {
  return (
    <View className="flex-row items-center gap-3 p-3">
      <Skeleton height={pictureSize} width={pictureSize} color={color} />
      <View className="flex-1 gap-2.5">
        <Skeleton height={14} width="60%" color={color} />
        <Skeleton height={12} width="85%" color={color} />
      </View>
    </View>
  );
}

function RowsCard({ rowCount }: { rowCount: number }) {
  return (
    <View className="rounded-card bg-surface py-1">
      <Repeat count={rowCount}>
        <PictureRow pictureSize={40} />
      </Repeat>
    </View>
  );
}

function AmountsCard() {
  return (
    <Card className="gap-4">
      <Skeleton height={18} width="35%" />
      <Repeat count={3}>
        <View className="flex-row justify-between">
          <Skeleton height={14} width="45%" />
          <Skeleton height={14} width="20%" />
        </View>
      </Repeat>
    </Card>
  );
}

/** Cards that each have a picture and two lines. */
export function ListSkeleton({ rowCount = 5, pictureSize = 48 }: { rowCount?: number; pictureSize?: number }) {
  return (
    <SkeletonGroup>
      <Repeat count={rowCount}>
        <View className="rounded-card bg-surface">
          <PictureRow pictureSize={pictureSize} />
        </View>
      </Repeat>
    </SkeletonGroup>
  );
}

/** A `RowGroup`. */
export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      <RowsCard rowCount={rowCount} />
    </SkeletonGroup>
  );
}

/** A card of `AmountLine`s under a title. */
export function AmountsSkeleton() {
  return (
    <SkeletonGroup>
      <AmountsCard />
    </SkeletonGroup>
  );
}

/** Labelled fields, after a `PhotoField` if `hasPhoto` is set. */
export function FormSkeleton({ fieldCount = 5, hasPhoto }: { fieldCount?: number; hasPhoto?: boolean }) {
  return (
    <SkeletonGroup className="gap-5 pt-1">
      {hasPhoto && <Skeleton height={112} width={112} radius={radii.row} />}
      <Repeat count={fieldCount}>
        <View className="gap-2.5">
          <Skeleton height={14} width="30%" />
          <View className="h-button rounded-row border-[1.5px] border-border bg-surface" />
        </View>
      </Repeat>
    </SkeletonGroup>
  );
}

/** `ChoiceChips` in rows of three. */
export function ChipsSkeleton({ rowCount = 1 }: { rowCount?: number }) {
  return (
    <SkeletonGroup className="gap-2">
      <Repeat count={rowCount}>
        <View className="flex-row justify-between">
          {[0, 1, 2].map((column) => (
            <Skeleton key={column} height={sizes.control} width="32%" radius={radii.card} />
          ))}
        </View>
      </Repeat>
    </SkeletonGroup>
  );
}

/** Two columns of cards that each have a photo and two lines. */
export function GridSkeleton({ pictureHeight = 108 }: { pictureHeight?: number }) {
  return (
    <SkeletonGroup className="flex-row flex-wrap gap-3">
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} className="grow basis-2/5 gap-3 rounded-card bg-surface p-2 pb-4">
          <Skeleton height={pictureHeight} radius={radii.row} />
          <Skeleton height={14} width="80%" />
          <Skeleton height={14} width="40%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const DETAIL_TOPS = {
  /** A white card with a picture. */
  card: (
    <View className="rounded-card bg-surface">
      <PictureRow pictureSize={64} />
    </View>
  ),
  /** A `SummaryCard`. */
  summary: (
    <View className="rounded-card bg-ink p-1">
      <PictureRow pictureSize={52} color="ink-soft" />
    </View>
  ),
  /** A `FigureCard`. */
  figure: (
    <Card isDark className="gap-4 p-5">
      <Skeleton height={14} width="30%" color="ink-soft" />
      <Skeleton height={38} width="55%" color="ink-soft" />
      <Skeleton height={14} width="45%" color="ink-soft" />
    </Card>
  ),
  /** A photo or map above a title. */
  photo: (
    <>
      <Skeleton height={240} radius={radii.card} />
      <Skeleton height={24} width="40%" />
      <Skeleton height={16} width="75%" />
    </>
  ),
};

/** One record: its `top`, then a card of rows and a card of amounts. */
export function DetailSkeleton({ top = 'card', rowCount = 3 }: { top?: keyof typeof DETAIL_TOPS; rowCount?: number }) {
  return (
    <SkeletonGroup>
      {DETAIL_TOPS[top]}
      <RowsCard rowCount={rowCount} />
      <AmountsCard />
    </SkeletonGroup>
  );
}
