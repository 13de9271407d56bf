import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PhotoStrip } from '@/components/ui/PhotoStrip';
import { Text } from '@/components/ui/Text';
import type { PrescriptionSubject } from '@/lib/api/generated';
import { isolateLeftToRight } from '@/lib/i18n/format';
import { formatBarcode, isolateLines } from '@/lib/text';

type SubjectCardProps = { subject: PrescriptionSubject; buildImagePath(imageId: string): string };

/** What the customer asked for: pages, names, barcode and note. */
export function SubjectCard({ subject, buildImagePath }: SubjectCardProps) {
  const { t } = useTranslation();
  const facts = [
    { label: t('pharmacy.medicines'), value: isolateLines(subject.medicine_names) },
    { label: t('pharmacy.barcode'), value: subject.barcode && isolateLeftToRight(formatBarcode(subject.barcode)) },
    { label: t('pharmacy.note'), value: isolateLines(subject.note) },
  ].filter(({ value }) => value);
  if (facts.length === 0 && subject.image_ids.length === 0) return null;
  return (
    <Card className="gap-2">
      {subject.image_ids.length > 0 && <PhotoStrip paths={subject.image_ids.map(buildImagePath)} />}
      {facts.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text selectable weight="bold">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}
