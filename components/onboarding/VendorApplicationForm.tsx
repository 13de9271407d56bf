import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceTiles } from '@/components/forms/ChoiceTiles';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BackButton } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { PhotoField } from '@/components/ui/PhotoField';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { AreaFields, BrandPhotoFields, HoursField, IdentityFields } from '@/components/vendorSettings/VendorFields';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { VendorApplication, VendorCategory } from '@/lib/api/generated';
import { goBack } from '@/lib/navigation';
import { type Step, STEPS, useVendorApplication } from '@/lib/onboarding/useVendorApplication';
import { getCategoryIllustration } from '@/lib/vendors/illustrations';
import type { VendorFormValues } from '@/lib/vendorSettings/vendorForm';

const CATEGORIES: VendorCategory[] = ['food', 'grocery', 'pharmacy', 'store', 'medical', 'rental'];

type VendorApplicationFormProps = { rejected?: VendorApplication; onSubmitted(vendorId: string): void };

export function VendorApplicationForm({ rejected, onSubmitted }: VendorApplicationFormProps) {
  const { t } = useTranslation();
  const application = useVendorApplication(rejected, onSubmitted);
  const { form, photos, licence, step, stepIndex, goBackward } = application;
  const { discardSheet } = useDiscardGuard(application.hasChanges);
  const isLastStep = step === 'photos';

  return (
    <>
      {/* The key resets the scroll position for each step. */}
      <ScrollScreen
        key={step}
        hero={<StepHero step={step} onBack={stepIndex > 0 ? goBackward : goBack} />}
        footer={
          <SubmitButton
            title={t(isLastStep ? 'onboarding.submit' : 'common.continue')}
            uploads={isLastStep ? [licence, photos.logo, photos.cover] : []}
            isLoading={application.isLoading}
            onPress={application.goForward}
          />
        }
      >
        {rejected?.status === 'rejected' && (
          <Notice tone="danger" icon="alert-circle" message={rejected.status_reason} />
        )}
        {step === 'category' && <CategoryField form={form} />}
        {step === 'identity' && <IdentityFields control={form.control} />}
        {step === 'area' && <AreaFields control={form.control} />}
        {step === 'hours' && <HoursField control={form.control} />}
        {isLastStep && (
          <>
            <PhotoField
              label={t('onboarding.vendor.licence')}
              hint={t('onboarding.documentHint')}
              error={application.isLicenceMissing ? t('onboarding.vendor.licenceMissing') : undefined}
              uploads={licence}
            />
            <BrandPhotoFields {...photos} />
          </>
        )}
      </ScrollScreen>
      {discardSheet}
    </>
  );
}

function StepHero({ step, onBack }: { step: Step; onBack(): void }) {
  const { t } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  useBackHandler(onBack);

  return (
    <Hero>
      <View className="flex-row items-center gap-3">
        <BackButton onPress={onBack} />
        <View className="flex-1 flex-row gap-1">
          {STEPS.map((name, index) => (
            <View key={name} className={`h-1.5 flex-1 rounded-full ${index < stepNumber ? 'bg-ink' : 'bg-surface'}`} />
          ))}
        </View>
        <Text weight="bold">{t('onboarding.vendor.progress', { step: stepNumber, total: STEPS.length })}</Text>
      </View>
      <View>
        <Text role="heading" variant="headline">
          {t(`onboarding.vendor.steps.${step}.title`)}
        </Text>
        <Text weight="bold">{t(`onboarding.vendor.steps.${step}.hint`)}</Text>
      </View>
    </Hero>
  );
}

function CategoryField({ form }: { form: UseFormReturn<VendorFormValues> }) {
  const { t } = useTranslation();
  const category = useWatch({ control: form.control, name: 'category' });

  function selectCategory(newCategory: VendorCategory): void {
    if (newCategory === category) return;
    form.setValue('category', newCategory, { shouldDirty: true });
    form.setValue('tags', []);
  }

  return (
    <ChoiceTiles
      columnCount={2}
      choices={CATEGORIES.map((value) => ({
        value,
        label: t(`onboarding.categories.${value}`),
        illustration: getCategoryIllustration(value),
      }))}
      value={category}
      onChange={selectCategory}
    />
  );
}
