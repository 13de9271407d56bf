import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Header } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { PhotoField } from '@/components/ui/PhotoField';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { ChipsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { MedicalCenterDetail, MedicalServiceOut } from '@/lib/api/generated';
import { KIND_ILLUSTRATIONS } from '@/lib/bookings/kinds';
import { useBookingForm } from '@/lib/bookings/useBookingForm';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';
import { showToast } from '@/lib/toast';

import { SlotPicker } from './SlotPicker';
import { VisitLocationField } from './VisitLocationField';

export function BookingForm({ center, service }: { center: MedicalCenterDetail; service: MedicalServiceOut }) {
  const { t } = useTranslation();
  const { pickName, formatMoney, formatDayAndTime } = useFormatter();
  const form = useBookingForm(center.id, service);
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasChanges);
  const isConsultation = service.kind === 'consultation';

  function openBookings(): void {
    allowLeaving();
    showToast(t('bookings.form.sent'));
    router.replace('/bookings');
  }

  const footer = (
    <>
      <Text variant="caption" color="ink-soft" align="center">
        {joinParts(form.slotAt && formatDayAndTime(form.slotAt), t('bookings.paidAtVisit'))}
      </Text>
      <SubmitButton
        title={t('bookings.form.submit')}
        trailingText={formatMoney(service.price_egp)}
        blocker={form.blocker && t(`bookings.form.blockers.${form.blocker}`)}
        uploads={[form.uploads]}
        isLoading={form.isSubmitting}
        onPress={() => form.submitBooking(openBookings)}
      />
    </>
  );

  return (
    <ScrollScreen header={<Header title={t('bookings.form.title')} />} footer={footer}>
      <Row
        leading={<Picture illustration={KIND_ILLUSTRATIONS[service.kind]} size={44} />}
        title={pickName(service)}
        subtitle={pickName(center)}
        trailing={<Text weight="black">{formatMoney(service.price_egp)}</Text>}
      />
      {isConsultation && (
        <>
          <Notice icon="call" message={t('bookings.form.consultationNotice')} />
          <FormField
            control={form.control}
            name="symptoms"
            label={t('bookings.symptoms')}
            hint={t('bookings.form.privacyHint')}
            placeholder={t('bookings.form.symptomsPlaceholder')}
            isRequired
            multiline
          />
        </>
      )}
      {service.has_home_visit && <VisitLocationField form={form} />}
      <QueryContent query={form.availability} skeleton={<ChipsSkeleton rowCount={5} />}>
        {({ days }) => (
          <SlotPicker days={days} centerPhone={center.phone} value={form.slotAt} onChange={form.setSlotAt} />
        )}
      </QueryContent>
      {!isConsultation && (
        <FormField
          control={form.control}
          name="notes"
          label={t('bookings.form.notes')}
          placeholder={t('bookings.form.notesPlaceholder')}
          multiline
        />
      )}
      <PhotoField label={t('bookings.form.photo')} hint={t('bookings.form.privacyHint')} uploads={form.uploads} />
      {discardSheet}
    </ScrollScreen>
  );
}
