import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect } from 'react';
import { create } from 'zustand';

import { checkCardPayment, createCheckoutSession } from '@/lib/api/generated';
import { getCardPaymentOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';

const RETURN_URL = 'sabat://payments';

// The gateway's page opens by itself only for a payment that the user has just started, never from a link.
const useStartedPaymentStore = create<{ paymentId: string | null }>(() => ({ paymentId: null }));

export function openPaymentScreen(paymentId: string, navigate: typeof router.push = router.push): void {
  useStartedPaymentStore.setState({ paymentId });
  navigate({ pathname: '/payments/[paymentId]', params: { paymentId } });
}

/** Follows a card payment, and opens the gateway's page for it. */
export function useCardPayment(paymentId: string) {
  const path = { payment_id: paymentId };
  const query = useQuery({ ...getCardPaymentOptions({ path }), refetchInterval: POLL_INTERVAL_MS });
  const { mutate: openGatewayPage, isPending: isGatewayPageOpen } = useApiMutation({
    async mutationFn() {
      const { data: session } = await createCheckoutSession({ path });
      if (!session.url) return;
      // An ephemeral session skips the iOS prompt about signing in.
      await openAuthSessionAsync(session.url, RETURN_URL, { preferEphemeralSession: true });
      await checkCardPayment({ path });
    },
    invalidates: ['payments', 'orders', 'account', 'wallet'],
  });

  useEffect(() => {
    if (useStartedPaymentStore.getState().paymentId !== paymentId) return;
    useStartedPaymentStore.setState({ paymentId: null });
    openGatewayPage();
  }, [paymentId, openGatewayPage]);

  return { query, openGatewayPage, isGatewayPageOpen };
}
