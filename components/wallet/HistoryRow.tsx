import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { getCairoDate, useFormatter } from '@/lib/i18n/format';

type HistoryRowProps = {
  createdAt: string;
  /** The time of the row above. A row that starts a new day has the day as its heading. */
  previousCreatedAt: string | undefined;
  icon: IconName;
  title: string;
  detail?: string;
  amountText: string;
  isCredit: boolean;
  onPress?(): void;
};

export function HistoryRow({
  createdAt,
  previousCreatedAt,
  detail,
  amountText,
  isCredit,
  ...rowProps
}: HistoryRowProps) {
  const { formatDay, formatTime } = useFormatter();
  const startsDay = !previousCreatedAt || getCairoDate(previousCreatedAt) !== getCairoDate(createdAt);
  return (
    <View className="gap-2">
      {startsDay && <SectionTitle title={formatDay(createdAt)} />}
      <Row
        {...rowProps}
        tone={isCredit ? 'success' : 'neutral'}
        subtitle={[detail, formatTime(createdAt)].filter(Boolean).join(' · ')}
        trailing={
          <Text weight="black" color={isCredit ? 'success' : 'ink'}>
            {amountText}
          </Text>
        }
      />
    </View>
  );
}
