import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { getErrorCode } from '@/lib/api/errors';
import { showFormError } from '@/lib/api/formErrors';
import { createPrescriptionRequest, type PrescriptionRequestInput } from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';

import { MAX_PAGE_COUNT, type RequestParams } from './requests';

type RequestBlocker = 'address' | 'page';

export function useRequestForm({ vendorId, kind, text = '', barcode = '', note = '', imageIds }: RequestParams) {
  const form = useForm({ defaultValues: { medicine_names: text, barcode, note } });
  const uploads = usePhotoUploads('prescription', MAX_PAGE_COUNT, imageIds ? imageIds.split(',') : []);
  const address = useSelectedAddress();
  const [unservedAddressId, setUnservedAddressId] = useState<string>();
  const creation = useApiMutation({
    mutationFn: (body: PrescriptionRequestInput) =>
      sendIdempotently('createPrescriptionRequest', body, (headers) => createPrescriptionRequest({ body, headers })),
    invalidates: ['prescriptions'],
    onError(error, body) {
      if (getErrorCode(error) === 'no_pharmacy_available') setUnservedAddressId(body.address_id);
      else showFormError(form, error);
    },
  });

  function findBlocker(): RequestBlocker | undefined {
    if (kind === 'photo' && uploads.items.length === 0) return 'page';
    return address ? undefined : 'address';
  }

  function submitRequest(onCreated: (requestId: string) => void): Promise<void> {
    return form.handleSubmit((values) => {
      if (!address) return;
      const body = {
        ...values,
        barcode: values.barcode.trim() || null,
        vendor_id: vendorId,
        address_id: address.id,
        image_ids: uploads.imageIds,
      };
      creation.mutate(body, { onSuccess: ({ data }) => onCreated(data.id) });
    })();
  }

  return {
    control: form.control,
    uploads,
    address,
    blocker: findBlocker(),
    isUnserved: address !== undefined && address.id === unservedAddressId,
    hasChanges: form.formState.isDirty || uploads.items.some((item) => item.photo),
    isSubmitting: creation.isPending,
    submitRequest,
  };
}
