import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import { showFormError } from '@/lib/api/formErrors';
import type { BookingCancellation, StaffBooking } from '@/lib/api/generated';
import { cancelStaffBookingMutation, completeBookingMutation, confirmBookingMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

export function BookingActions({ booking }: { booking: StaffBooking }) {
  const { t } = useTranslation();
  const path = { ...useVendorPath(), booking_id: booking.id };
  const cancelSheet = useDisclosure();
  const form = useForm<BookingCancellation>({ defaultValues: { reason: '' } });
  const confirmation = useApiMutation({ ...confirmBookingMutation(), invalidates: ['bookings'] });
  const completion = useApiMutation({ ...completeBookingMutation(), invalidates: ['bookings'] });
  const cancellation = useApiMutation({
    ...cancelStaffBookingMutation(),
    invalidates: ['bookings'],
    onSuccess: cancelSheet.close,
    onError: (error) => showFormError(form, error),
  });

  if (booking.status === 'done' || booking.status === 'cancelled') return null;
  return (
    <View className="flex-row gap-2">
      {booking.status === 'requested' && (
        <Button
          flex={3}
          title={t('medicalStaff.agenda.confirm')}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate({ path })}
        />
      )}
      {booking.can_complete && (
        <Button
          flex={3}
          variant="dark"
          title={t('medicalStaff.agenda.complete')}
          isLoading={completion.isPending}
          onPress={() => completion.mutate({ path })}
        />
      )}
      <Button flex={2} variant="danger" title={t('medicalStaff.agenda.cancel')} onPress={cancelSheet.open} />
      <ConfirmSheet
        title={t('bookings.cancelTitle')}
        message={t('medicalStaff.agenda.cancelMessage')}
        confirmTitle={t('bookings.cancel')}
        isOpen={cancelSheet.isOpen}
        isLoading={cancellation.isPending}
        onClose={cancelSheet.close}
        onConfirm={form.handleSubmit((body) => cancellation.mutate({ path, body }))}
      >
        <FormField control={form.control} name="reason" label={t('bookings.cancellationReason')} isRequired />
      </ConfirmSheet>
    </View>
  );
}
