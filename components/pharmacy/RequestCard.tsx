import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PrescriptionSubject } from '@/lib/api/generated';
import { isolateLeftToRight } from '@/lib/i18n/format';
import { splitMedicineNames } from '@/lib/pharmacy/requests';
import { formatBarcode, joinParts } from '@/lib/text';

import { ExpiryText } from './Countdown';

type RequestCardProps = {
  subject: PrescriptionSubject;
  details: string;
  badge: ReactNode;
  /** Set while the request is open. */
  deadline?: string;
  onPress(): void;
};

/** A request in the customer's or the pharmacy's list. */
export function RequestCard({ subject, details, badge, deadline, onPress }: RequestCardProps) {
  const { t } = useTranslation();
  const pageCount = subject.image_ids.length;

  function getTitle(): string {
    if (pageCount > 0) return t('pharmacy.list.prescription', { count: pageCount });
    if (subject.medicine_names) return joinParts(...splitMedicineNames(subject.medicine_names));
    if (subject.barcode) return `${t('pharmacy.barcode')} ${isolateLeftToRight(formatBarcode(subject.barcode))}`;
    return t('pharmacy.list.request');
  }

  return (
    <Touchable className="flex-row items-center gap-3 rounded-card bg-surface p-3" onPress={() => onPress()}>
      <Picture illustration={pageCount > 0 ? 'memo' : 'pill'} size={64} />
      <View className="flex-1">
        <Text variant="button" weight="black" numberOfLines={1}>
          {getTitle()}
        </Text>
        <Text variant="caption" color="muted">
          {details}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
          {badge}
          {deadline !== undefined && <ExpiryText deadline={deadline} />}
        </View>
      </View>
    </Touchable>
  );
}
