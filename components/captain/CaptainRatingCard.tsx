import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useCaptainStateQuery } from '@/lib/captain/captainState';

export function CaptainRatingCard() {
  const { t } = useTranslation();
  const state = useCaptainStateQuery().data;
  if (!state) return null;

  return (
    <SummaryCard
      illustration="scooter"
      title={t('captain.ratingTitle')}
      subtitle={
        state.rating_count > 0 ? t('captain.ratingCount', { count: state.rating_count }) : t('captain.noRatings')
      }
    >
      {state.rating_count > 0 && (
        <Text variant="headline" color="brand">
          {state.rating_avg.toFixed(1)}
        </Text>
      )}
    </SummaryCard>
  );
}
