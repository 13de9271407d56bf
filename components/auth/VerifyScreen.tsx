import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRemainingSeconds } from '@/hooks/useServerTime';
import { translateError } from '@/lib/api/errors';
import { requestCodeMutation, verifyCodeMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { type PendingCode, recordCodeRequest, usePendingCodeStore } from '@/lib/auth/pendingCode';
import { formatCountdown, formatPhone } from '@/lib/i18n/format';
import { startSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';

import { AuthScreen } from './AuthScreen';
import { CODE_LENGTH, CodeField } from './CodeField';

export function VerifyScreen() {
  const pendingCode = usePendingCodeStore((state) => state.pendingCode);
  if (!pendingCode) return <Redirect href="/sign-in" />;
  // A new code starts with empty cells.
  return <CodeForm key={pendingCode.resendAt} {...pendingCode} />;
}

function CodeForm({ phone, resendAt }: PendingCode) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const secondsUntilResend = useRemainingSeconds(resendAt);
  const verification = useApiMutation({
    ...verifyCodeMutation(),
    onSuccess: startSession,
    // The field shows the error.
    onError() {},
  });
  const codeRequest = useApiMutation({
    ...requestCodeMutation(),
    onSuccess(result) {
      recordCodeRequest(result);
      showToast(t('auth.codeResent'));
    },
  });

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    verification.reset();
    if (newCode.length === CODE_LENGTH) verification.mutate({ body: { phone, code: newCode } });
  }

  return (
    <AuthScreen
      hasBackButton
      title={t('auth.verifyTitle')}
      message={t('auth.verifyMessage', { phone: formatPhone(phone) })}
    >
      <CodeField error={verification.error ? translateError(verification.error, t) : undefined} onChange={changeCode} />
      <Button
        title={t('auth.confirm')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate({ body: { phone, code } })}
      />
      <Button
        variant="text"
        title={
          secondsUntilResend ? t('auth.resendIn', { time: formatCountdown(secondsUntilResend) }) : t('auth.resend')
        }
        isDisabled={secondsUntilResend > 0}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ body: { phone } })}
      />
    </AuthScreen>
  );
}
