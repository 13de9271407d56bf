import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/api/formErrors';
import type { CodeRequest } from '@/lib/api/generated';
import { requestCodeMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { isResendBlocked, recordCodeRequest } from '@/lib/auth/pendingCode';
import { setLanguage, useLanguage } from '@/lib/i18n';
import { isolateLeftToRight } from '@/lib/i18n/format';

import { AuthScreen } from './AuthScreen';

export function SignInScreen() {
  const { t } = useTranslation();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const form = useForm<CodeRequest>({ defaultValues: { phone: '' } });
  const codeRequest = useApiMutation({
    ...requestCodeMutation(),
    onSuccess(result) {
      recordCodeRequest(result);
      router.push('/verify');
    },
    onError: (error) => showFormError(form, error),
  });
  const submitPhone = form.handleSubmit((body) => {
    const isSamePhone = codeRequest.isSuccess && codeRequest.variables.body.phone === body.phone;
    if (isSamePhone && isResendBlocked()) router.push('/verify');
    else codeRequest.mutate({ body });
  });

  function switchLanguage(): void {
    // The form holds its errors as translated text.
    form.clearErrors();
    void setLanguage(otherLanguage);
  }

  return (
    <AuthScreen title={t('auth.signInTitle')} message={t('auth.signInMessage')}>
      <FormField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        placeholder="100 123 4567"
        isRequired
        isLeftToRight
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={() => submitPhone()}
        prefix={
          <>
            <Text variant="button">{isolateLeftToRight('+20')}</Text>
            <View className="h-6 w-px bg-border" />
          </>
        }
      />
      <SubmitButton title={t('auth.sendCode')} isLoading={codeRequest.isPending} onPress={submitPhone} />
      <View className="grow items-center justify-end">
        <Button
          isCompact
          variant="secondary"
          icon="globe-outline"
          title={t(`languages.${otherLanguage}`)}
          onPress={switchLanguage}
        />
      </View>
    </AuthScreen>
  );
}
