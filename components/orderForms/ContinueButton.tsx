import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorCode, translateError } from '@/lib/api/errors';
import { useFormatter } from '@/lib/i18n/format';

type ContinueButtonProps<Values extends FieldValues> = {
  control: Control<Values>;
  total: string | undefined;
  /** The failure of the form's live quote. */
  quoteError: unknown;
  lacksAddress?: boolean;
  isLoading: boolean;
  onPress(): void;
};

/** While the form cannot be sent, the button is disabled and a caption says why. */
export function ContinueButton<Values extends FieldValues>(props: ContinueButtonProps<Values>) {
  const { control, total, quoteError, lacksAddress, ...buttonProps } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isOnline = useIsOnline();
  const hasFieldErrors = Object.keys(useFormState({ control }).errors).length > 0;

  function findDisabledReason(): string | undefined {
    if (!isOnline) return t('checkout.offline');
    if (lacksAddress) return t('checkout.addAddressFirst');
    return getErrorCode(quoteError) === 'distance_too_long' ? translateError(quoteError, t) : undefined;
  }

  const reason = findDisabledReason();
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
        {...buttonProps}
      />
    </>
  );
}
