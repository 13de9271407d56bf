import { View } from 'react-native';

import { DayHeading } from '@/components/ui/DayHeading';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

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
  const { formatTime } = useFormatter();
  return (
    <View className="gap-2">
      <DayHeading createdAt={createdAt} previousCreatedAt={previousCreatedAt} />
      <Row
        {...rowProps}
        tone={isCredit ? 'success' : 'neutral'}
        subtitle={joinParts(detail, formatTime(createdAt))}
        trailing={
          <Text weight="black" color={isCredit ? 'success' : 'ink'}>
            {amountText}
          </Text>
        }
      />
    </View>
  );
}
