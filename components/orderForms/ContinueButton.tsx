import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import { useFormatter } from '@/lib/i18n/format';

type ContinueButtonProps = {
  total: string | undefined;
  /** Why the form cannot be sent, other than being offline. */
  blocker?: string;
  hasFieldErrors: boolean;
  isLoading: boolean;
  onPress(): void;
};

export function ContinueButton({ total, blocker, hasFieldErrors, ...props }: ContinueButtonProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const reason = useIsOnline() ? blocker : t('checkout.offline');
  return (
    <>
      {(reason !== undefined || hasFieldErrors) && (
        <Text variant="caption" color={reason ? 'muted' : 'danger'} align="center">
          {reason ?? t('errors.invalid_input')}
        </Text>
      )}
      <Button
        title={t('common.continue')}
        trailingText={total && formatMoney(total)}
        isDisabled={reason !== undefined}
        {...props}
      />
    </>
  );
}
