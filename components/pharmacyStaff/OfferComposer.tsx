import { useController, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useVendorPath } from '@/lib/account/staffVendor';
import { showFormError } from '@/lib/api/formErrors';
import type { StaffPrescriptionRequest } from '@/lib/api/generated';
import { sendPrescriptionOfferMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import {
  buildOfferInput,
  buildOfferValues,
  estimateOfferTotal,
  type OfferValues,
  VALIDITY_CHOICES_MINUTES,
} from '@/lib/pharmacy/offerForm';

import { LineCard } from './LineCard';
import { LineSearch } from './LineSearch';
import { RefusalButton } from './RefusalButton';
import { RequestOverview } from './RequestOverview';

/** The first two search results. */
const SUGGESTIONS_HEIGHT = 128;

export function OfferComposer({ request, onClose }: { request: StaffPrescriptionRequest; onClose(): void }) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const path = { ...useVendorPath(), request_id: request.id };
  const form = useForm<OfferValues>({ defaultValues: buildOfferValues(request.offer, pickName) });
  const { control, formState } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { field: validity } = useController({ control, name: 'validity_minutes' });
  const total = estimateOfferTotal(useWatch({ control, name: 'lines' }));
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const sending = useApiMutation({
    ...sendPrescriptionOfferMutation(),
    invalidates: ['prescriptions'],
    onSuccess: onClose,
    onError: (error) => showFormError(form, error),
  });
  const previousStatus = request.offer?.status;
  const linesError = formState.errors.lines?.message;

  const sendButton = (
    <SubmitButton
      title={t('pharmacyStaff.send')}
      trailingText={total === undefined ? undefined : formatMoney(total)}
      blocker={fields.length === 0 ? t('pharmacyStaff.addLineFirst') : undefined}
      isLoading={sending.isPending}
      onPress={form.handleSubmit((values) => sending.mutate({ path, body: buildOfferInput(values) }))}
    />
  );
  return (
    <ScrollScreen
      header={<Header title={t('pharmacy.list.request')} />}
      footer={sendButton}
      fieldClearance={SUGGESTIONS_HEIGHT}
    >
      <RequestOverview request={request} />
      <SectionTitle title={t('pharmacyStaff.yourOffer')} />
      {previousStatus && previousStatus !== 'accepted' && (
        <Notice message={t(`pharmacyStaff.previousOffer.${previousStatus}`)} />
      )}
      {fields.map((field, index) => (
        <LineCard key={field.id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {linesError !== undefined && <Notice tone="danger" icon="warning" message={linesError} />}
      <LineSearch subject={request.subject} onAdd={(line) => append(line, { shouldFocus: false })} />
      <FieldFrame label={t('pharmacyStaff.validity')}>
        <ChoiceChips
          options={VALIDITY_CHOICES_MINUTES}
          value={validity.value}
          getLabel={(count) => t('units.minutesShort', { count })}
          onChange={validity.onChange}
        />
      </FieldFrame>
      <FormField control={control} name="note" label={t('pharmacyStaff.note')} />
      {request.status === 'offered' ? (
        <Button variant="text" title={t('pharmacyStaff.keepOffer')} onPress={onClose} />
      ) : (
        <RefusalButton action="decline" requestId={request.id} />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
