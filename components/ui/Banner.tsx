import type { IllustrationName } from '@/constants/illustrations';

import { Icon } from './Icon';
import { SummaryCard } from './SummaryCard';
import { Touchable } from './Touchable';

type BannerProps = { illustration: IllustrationName; title: string; subtitle: string; onPress(): void };

/** A dark card that invites the user to a list's related action. */
export function Banner({ onPress, ...cardProps }: BannerProps) {
  return (
    <Touchable onPress={() => onPress()}>
      <SummaryCard {...cardProps}>
        <Icon name="chevron-forward" color="brand" />
      </SummaryCard>
    </Touchable>
  );
}
