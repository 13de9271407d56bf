import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showFormError } from '@/lib/api/formErrors';
import type { ProblemReport } from '@/lib/api/generated';
import { reportJobProblemMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { showToast } from '@/lib/toast';

import { MapPill } from './MapOverlay';

const REASONS = ['nobody_at_door', 'goods_refused', 'damaged_items', 'other'] as const;

export function ReportProblemButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const form = useForm<ProblemReport>({ defaultValues: { reason: 'nobody_at_door', description: '' } });
  const selectedReason = useWatch({ control: form.control, name: 'reason' });
  const report = useApiMutation({
    ...reportJobProblemMutation(),
    invalidates: ['captain'],
    onSuccess: () => showToast(t('captain.problemSent')),
    onError: (error) => showFormError(form, error),
  });
  const sendReport = form.handleSubmit((body) => report.mutate({ path: { order_id: orderId }, body }));

  return (
    <>
      <MapPill onPress={sheet.open}>
        <Icon name="alert-circle" color="danger" />
        <Text weight="bold">{t('captain.reportProblem')}</Text>
      </MapPill>
      <Sheet title={t('captain.reportProblem')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Text color="ink-soft">{t('captain.problemMessage')}</Text>
        <RowGroup>
          {REASONS.map((reason) => (
            <ChoiceRow
              key={reason}
              title={t(`captain.problems.${reason}`)}
              isSelected={reason === selectedReason}
              onPress={() => form.setValue('reason', reason)}
            />
          ))}
        </RowGroup>
        <FormField control={form.control} name="description" label={t('captain.problemDescription')} />
        <Button variant="danger" title={t('captain.sendProblem')} isLoading={report.isPending} onPress={sendReport} />
      </Sheet>
    </>
  );
}
