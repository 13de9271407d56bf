import { useEffect, useSyncExternalStore } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';

import { createAccountStore } from '@/lib/session/accountStorage';

/** Keeps an order form's input until the order is placed, because Checkout dismisses the form. */
export function createDraftStore<Values>(name: string) {
  return createAccountStore<{ values: Values | null }>(name, { values: null });
}

export type DraftStore<Values> = ReturnType<typeof createDraftStore<Values>>;

export function useIsDraftRestored<Values>({ persist }: DraftStore<Values>): boolean {
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}

/** A form that saves each change to `store`. Mount it once the draft is restored. */
export function useDraftForm<Values extends FieldValues>(
  store: DraftStore<Values>,
  buildInitialValues: (draft: Values | null) => Values,
): UseFormReturn<Values> {
  const form = useForm<Values>({ defaultValues: buildInitialValues(store.getState().values) as DefaultValues<Values> });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => store.setState({ values: structuredClone(values) }),
      }),
    [form, store],
  );
  return form;
}
