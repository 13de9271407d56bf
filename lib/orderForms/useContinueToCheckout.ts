import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showFormError } from '@/lib/api/formErrors';
import { calculateQuote } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { type OrderContent, startCheckout } from '@/lib/checkout/content';

import type { DraftStore } from './drafts';

/** Has the server validate the content, then opens Checkout. Placing the order clears the draft. */
export function useContinueToCheckout<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  store: DraftStore<Values>,
) {
  return useApiMutation({
    mutationFn: (content: OrderContent) => calculateQuote({ body: { content } }),
    onSuccess: (_, content) => startCheckout(content, () => store.setState({ values: null })),
    onError: (error, content) => showFormError(form, error, `content.${content.type}.`),
  });
}
