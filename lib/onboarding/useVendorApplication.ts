import { useState } from 'react';

import { getFieldFailures } from '@/lib/api/errors';
import { showFormError } from '@/lib/api/formErrors';
import {
  resubmitVendorApplication,
  submitVendorApplication,
  validateVendorApplication,
  type VendorApplication,
  type VendorApplicationInput,
} from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';
import { useVendorForm } from '@/lib/vendorSettings/useVendorForm';
import { buildProfileBody, type VendorFormValues } from '@/lib/vendorSettings/vendorForm';

export const STEPS = ['category', 'identity', 'area', 'hours', 'photos'] as const;

export type Step = (typeof STEPS)[number];

const VALIDATED_FIELDS: Partial<Record<Step, string[]>> = {
  identity: ['name_ar', 'name_en', 'phone', 'tags'],
  area: ['address_text', 'radius_km', 'preparation_minutes'],
  hours: ['open_hours'],
};

/** Ignores failures that concern only other fields than `fields`, because later steps are still empty. */
async function validateFields(body: VendorApplicationInput, fields: string[]): Promise<void> {
  try {
    await validateVendorApplication({ body });
  } catch (error) {
    const failures = getFieldFailures(error);
    if (failures.length === 0 || failures.some(({ field }) => fields.includes(field))) throw error;
  }
}

/** The state of the stepwise form, for a new application or for a `rejected` one. */
export function useVendorApplication(rejected: VendorApplication | undefined, onSubmitted: (id: string) => void) {
  const { form, photos, hasChanges } = useVendorForm(rejected);
  const licence = usePhotoUploads('document', 1, rejected?.licence_image_id ? [rejected.licence_image_id] : []);
  const [stepIndex, setStepIndex] = useState(0);
  const [isLicenceRequested, setIsLicenceRequested] = useState(false);
  const step = STEPS[stepIndex] ?? 'category';

  const validation = useApiMutation({
    mutationFn: (body: VendorApplicationInput) => validateFields(body, VALIDATED_FIELDS[step] ?? []),
    onSuccess: () => setStepIndex(stepIndex + 1),
    onError: (error) => showFormError(form, error),
  });
  const submission = useApiMutation({
    mutationFn: (body: VendorApplicationInput) =>
      rejected
        ? resubmitVendorApplication({ path: { vendor_id: rejected.id }, body })
        : submitVendorApplication({ body }),
    invalidates: ['account'],
    onSuccess: ({ data }) => onSubmitted(data.id),
  });

  function completeStep(values: VendorFormValues): void {
    const body = {
      ...buildProfileBody(values, photos),
      category: values.category,
      open_hours: values.open_hours,
      licence_image_id: licence.imageIds[0] ?? '',
    };
    if (step === 'category') setStepIndex(1);
    else if (step !== 'photos') validation.mutate(body);
    else if (body.licence_image_id) submission.mutate(body);
    else setIsLicenceRequested(true);
  }

  return {
    form,
    photos,
    licence,
    step,
    stepIndex,
    hasChanges: hasChanges || licence.items[0]?.key !== (rejected?.licence_image_id ?? undefined),
    isLicenceMissing: isLicenceRequested && licence.items.length === 0,
    isLoading: validation.isPending || submission.isPending,
    goForward: form.handleSubmit(completeStep),
    goBackward: () => setStepIndex(stepIndex - 1),
  };
}
