import { View } from 'react-native';

import type { TimelineStep } from '@/lib/api/generated';

/** One segment for each step. The text beside it names the stage, so it is hidden from screen readers. */
export function OrderProgress({ timeline, isOnDark }: { timeline: TimelineStep[]; isOnDark?: boolean }) {
  const pendingFill = isOnDark ? 'bg-ink-soft' : 'bg-border';
  return (
    <View aria-hidden className="flex-row gap-1">
      {timeline.map(({ status, reached_at }) => (
        <View key={status} className={`h-1 flex-1 rounded-full ${reached_at ? 'bg-brand' : pendingFill}`} />
      ))}
    </View>
  );
}
