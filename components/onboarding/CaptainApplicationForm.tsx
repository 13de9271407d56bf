import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceTiles } from '@/components/forms/ChoiceTiles';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { BackButton } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Illustration } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { PhotoField } from '@/components/ui/PhotoField';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { showFormError } from '@/lib/api/formErrors';
import type { CaptainApplication } from '@/lib/api/generated';
import { submitCaptainApplicationMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';
import { VEHICLE_ILLUSTRATIONS } from '@/lib/orders/presentation';

const VEHICLES = ['motorcycle', 'bicycle', 'car'] as const;

type CaptainApplicationFormProps = { rejected?: CaptainApplication; onSubmitted?(): void };

export function CaptainApplicationForm({ rejected, onSubmitted }: CaptainApplicationFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { vehicle: rejected?.vehicle ?? 'motorcycle', plate: rejected?.plate ?? '' } });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const { field: vehicle } = useController({ control: form.control, name: 'vehicle' });
  const idPhoto = usePhotoUploads('document', 1, rejected?.id_image_id ? [rejected.id_image_id] : []);
  const { discardSheet } = useDiscardGuard(isDirty || idPhoto.items.some(({ photo }) => photo));
  const submission = useApiMutation({
    ...submitCaptainApplicationMutation(),
    invalidates: ['account'],
    onSuccess: onSubmitted,
    onError: (error) => showFormError(form, error),
  });
  const submitApplication = form.handleSubmit((values) => {
    const [imageId] = idPhoto.imageIds;
    if (imageId) submission.mutate({ body: { ...values, id_image_id: imageId } });
  });

  return (
    <ScrollScreen
      hero={<CaptainHero />}
      footer={
        <SubmitButton
          title={t('onboarding.submit')}
          uploads={[idPhoto]}
          isLoading={submission.isPending}
          onPress={submitApplication}
        />
      }
    >
      {rejected?.status === 'rejected' && <Notice tone="danger" icon="alert-circle" message={rejected.status_reason} />}
      <FieldFrame label={t('onboarding.captain.vehicle')}>
        <ChoiceTiles
          columnCount={3}
          choices={VEHICLES.map((value) => ({
            value,
            illustration: VEHICLE_ILLUSTRATIONS[value],
            label: t(`onboarding.captain.vehicles.${value}`),
          }))}
          value={vehicle.value}
          onChange={vehicle.onChange}
        />
      </FieldFrame>
      {vehicle.value !== 'bicycle' && (
        <FormField
          control={form.control}
          name="plate"
          label={t('onboarding.captain.plate')}
          placeholder="ق ط 482"
          isRequired
          autoCorrect={false}
        />
      )}
      <PhotoField
        label={t('onboarding.captain.idPhoto')}
        hint={t('onboarding.documentHint')}
        error={isSubmitted && idPhoto.items.length === 0 ? t('onboarding.captain.idPhotoMissing') : undefined}
        uploads={idPhoto}
      />
      {discardSheet}
    </ScrollScreen>
  );
}

function CaptainHero() {
  const { t } = useTranslation();
  return (
    <Hero>
      <View className="flex-row">
        <BackButton />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {t('onboarding.captain.title')}
          </Text>
          <Text weight="bold">{t('onboarding.captain.hint')}</Text>
        </View>
        <Illustration name="scooter" size={80} />
      </View>
    </Hero>
  );
}
