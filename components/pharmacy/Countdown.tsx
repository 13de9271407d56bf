import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useRemainingSeconds } from '@/hooks/useServerTime';
import { formatCountdown } from '@/lib/i18n/format';

const URGENT_MINUTE_COUNT = 5;

/** The key figure of a dark card. */
export function Countdown({ deadline }: { deadline: string }) {
  return (
    <Text role="timer" variant="section" color="brand" style={{ fontVariant: ['tabular-nums'] }}>
      {formatCountdown(useRemainingSeconds(deadline))}
    </Text>
  );
}

export function ExpiryText({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const minuteCount = Math.ceil(useRemainingSeconds(deadline) / 60);
  return (
    <Text variant="caption" color={minuteCount <= URGENT_MINUTE_COUNT ? 'danger' : 'muted'}>
      {minuteCount > 0
        ? t('pharmacy.endsIn', { duration: t('units.minutes', { count: minuteCount }) })
        : t('pharmacy.offerStatuses.expired')}
    </Text>
  );
}
