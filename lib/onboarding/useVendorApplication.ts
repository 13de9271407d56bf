import { useState } from 'react';

import { type FieldFailure, getFieldFailures, translateFieldFailure } from '@/lib/api/errors';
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

const VALIDATED_FIELDS: Partial<Record<Step, (keyof VendorFormValues)[]>> = {
  identity: ['name_ar', 'name_en', 'phone', 'tags'],
  area: ['address_text', 'radius_km', 'preparation_minutes'],
  hours: ['open_hours'],
};

async function fetchFieldFailures(body: VendorApplicationInput): Promise<FieldFailure[]> {
  try {
    await validateVendorApplication({ body });
    return [];
  } catch (error) {
    const failures = getFieldFailures(error);
    if (failures.length === 0) throw error;
    return failures;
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
    mutationFn: fetchFieldFailures,
    onSuccess(failures) {
      // The fields of later steps are still empty, so their failures are ignored.
      const stepErrors = (VALIDATED_FIELDS[step] ?? []).flatMap((name) => {
        const failure = failures.find(({ field }) => field === name);
        return failure ? [{ name, message: translateFieldFailure(failure) }] : [];
      });
      stepErrors.forEach(({ name, message }, index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
      if (stepErrors.length === 0) setStepIndex(stepIndex + 1);
    },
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
