import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import { FormField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/api/formErrors';
import type { ContentReportInput, ReportReason } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { showToast } from '@/lib/toast';

const REASONS: ReportReason[] = ['scam', 'offensive', 'prohibited', 'misleading', 'other'];

export type SendReport = (body: ContentReportInput) => Promise<unknown>;

export function ReportForm({ sendReport, onSent }: { sendReport: SendReport; onSent(): void }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>();
  const form = useForm({ defaultValues: { note: '' } });
  const reporting = useApiMutation({
    mutationFn: sendReport,
    onSuccess() {
      onSent();
      showToast(t('moderation.reported'));
    },
    onError: (error) => showFormError(form, error),
  });
  const submitReport = form.handleSubmit(({ note }) => reason && reporting.mutate({ reason, note }));
  return (
    <>
      <RowGroup>
        {REASONS.map((option) => (
          <ChoiceRow
            key={option}
            title={t(`moderation.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </RowGroup>
      <FormField control={form.control} name="note" label={t('moderation.note')} />
      <SubmitButton
        title={t('moderation.sendReport')}
        blocker={reason ? undefined : t('moderation.chooseReason')}
        isLoading={reporting.isPending}
        onPress={submitReport}
      />
    </>
  );
}
