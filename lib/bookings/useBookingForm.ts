import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useAddressesQuery, useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { getErrorResponse } from '@/lib/api/errors';
import { showFormError } from '@/lib/api/formErrors';
import { type BookingInput, createBooking, type MedicalServiceOut } from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { getBookingAvailabilityOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';

type BookingBlocker = 'address' | 'range' | 'slot';

export type BookingFormState = ReturnType<typeof useBookingForm>;

export function useBookingForm(vendorId: string, service: MedicalServiceOut) {
  const form = useForm({ defaultValues: { symptoms: '', notes: '' } });
  const uploads = usePhotoUploads('booking', 1);
  const [prefersHome, setPrefersHome] = useState(false);
  const [chosenAddressId, setAddressId] = useState<string>();
  const [chosenSlotAt, setSlotAt] = useState<string>();
  const selectedAddress = useSelectedAddress();
  const address = useAddressesQuery().data?.find(({ id }) => id === chosenAddressId) ?? selectedAddress;
  const availability = useQuery({
    ...getBookingAvailabilityOptions({ path: { vendor_id: vendorId }, query: { address_id: address?.id } }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const creation = useApiMutation({
    mutationFn: (body: BookingInput) =>
      sendIdempotently('createBooking', body, (headers) => createBooking({ body, headers })),
    invalidates: ['bookings'],
    onError: (error) => showFormError(form, error),
  });

  const isAtHome = prefersHome && service.has_home_visit;
  const isOutOfRange = isAtHome && availability.data?.is_out_of_range;
  const isSlotFree = availability.data?.days.some(({ times }) => times.some((time) => time === chosenSlotAt));
  // A request that the server has not refused may itself have filled the slot, and must stay repeatable.
  const mayHoldSlot = creation.variables?.slot_at === chosenSlotAt && !getErrorResponse(creation.error);
  const slotAt = isSlotFree || mayHoldSlot ? chosenSlotAt : undefined;

  function findBlocker(): BookingBlocker | undefined {
    if (isAtHome && !address) return 'address';
    if (isOutOfRange) return 'range';
    return slotAt ? undefined : 'slot';
  }

  function submitBooking(onSuccess: () => void): Promise<void> {
    return form.handleSubmit((values) => {
      if (!slotAt) return;
      const body = {
        ...values,
        service_id: service.id,
        expected_price_egp: service.price_egp,
        slot_at: slotAt,
        address_id: isAtHome ? address?.id : undefined,
        image_id: uploads.imageIds[0],
      };
      creation.mutate(body, { onSuccess });
    })();
  }

  return {
    control: form.control,
    uploads,
    availability,
    isAtHome,
    setPrefersHome,
    address,
    setAddressId,
    isOutOfRange,
    slotAt,
    setSlotAt,
    blocker: findBlocker(),
    hasChanges: form.formState.isDirty || uploads.items.length > 0,
    isSubmitting: creation.isPending,
    submitBooking,
  };
}
