import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { PrescriptionRequestOut } from '@/lib/api/generated';
import {
  cancelPrescriptionRequestMutation,
  declinePrescriptionOfferMutation,
  getPrescriptionRequestOptions,
} from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { countPendingOffers, isRequestOpen, repeatRequest } from '@/lib/pharmacy/requests';

import { Countdown } from './Countdown';
import { OfferCard } from './OfferCard';
import { SubjectCard } from './SubjectCard';

export function OffersScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const query = useQuery({
    ...getPrescriptionRequestOptions({ path: { request_id: requestId } }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <ScrollScreen
      header={<Header title={t('pharmacy.offers.title')} />}
      footer={query.data && !isRequestOpen(query.data) && <NextStepButton request={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton top="summary" />}>
        {(request) => (
          <>
            <RequestSummary request={request} />
            {isRequestOpen(request) && request.offers.length === 0 && <WaitingState request={request} />}
            <OfferList request={request} />
            <SectionTitle title={t('pharmacy.offers.yourRequest')} />
            <SubjectCard subject={request} buildImagePath={(imageId) => `/me/images/${imageId}`} />
            {isRequestOpen(request) && <CancelButton requestId={request.id} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function RequestSummary({ request }: { request: PrescriptionRequestOut }) {
  const { t } = useTranslation();
  const { status } = request;
  if (status !== 'open' && status !== 'offered') {
    return (
      <SummaryCard
        illustration={status === 'accepted' ? 'scooter' : 'hourglass'}
        title={t(`pharmacy.offers.closed.${status}.title`)}
        subtitle={t(`pharmacy.offers.closed.${status}.message`)}
      />
    );
  }
  return (
    <SummaryCard
      illustration="memo"
      title={t('pharmacy.offers.received', { count: countPendingOffers(request) })}
      subtitle={t('pharmacy.offers.invited', { count: request.invited_count })}
    >
      <Countdown deadline={request.expires_at} />
    </SummaryCard>
  );
}

function WaitingState({ request }: { request: PrescriptionRequestOut }) {
  const { t } = useTranslation();
  const state = request.declined_count === request.invited_count ? 'declined' : 'waiting';
  return (
    <>
      <NotificationPermissionPrompt isHiddenWhenDenied message={t('pharmacy.offers.permissionReason')} />
      <EmptyState
        illustration={state === 'waiting' ? 'hourglass' : 'magnifier'}
        title={t(`pharmacy.offers.${state}.title`)}
        message={t(`pharmacy.offers.${state}.message`)}
      >
        {state === 'declined' && <NextStepButton request={request} />}
      </EmptyState>
    </>
  );
}

function OfferList({ request }: { request: PrescriptionRequestOut }) {
  const { t } = useTranslation();
  const [declinedId, setDeclinedId] = useState<string>();
  const decline = useApiMutation({
    ...declinePrescriptionOfferMutation(),
    invalidates: ['prescriptions'],
    onSettled: () => setDeclinedId(undefined),
  });
  return (
    <>
      {request.offers.map((offer, index) => (
        <OfferCard key={offer.id} offer={offer} isBest={index === 0} onDecline={() => setDeclinedId(offer.id)} />
      ))}
      <ConfirmSheet
        title={t('pharmacy.offers.declineTitle')}
        message={t('pharmacy.offers.declineMessage')}
        confirmTitle={t('pharmacy.offers.decline')}
        isOpen={declinedId !== undefined}
        isLoading={decline.isPending}
        onClose={() => setDeclinedId(undefined)}
        onConfirm={() => declinedId && decline.mutate({ path: { request_id: request.id, offer_id: declinedId } })}
      />
    </>
  );
}

function CancelButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const cancellation = useApiMutation({ ...cancelPrescriptionRequestMutation(), invalidates: ['prescriptions'] });
  return (
    <ConfirmButton
      title={t('pharmacy.offers.cancel')}
      sheetTitle={t('pharmacy.offers.cancelTitle')}
      message={t('pharmacy.offers.cancelMessage')}
      isLoading={cancellation.isPending}
      onConfirm={() => cancellation.mutate({ path: { request_id: requestId } })}
    />
  );
}

function NextStepButton({ request }: { request: PrescriptionRequestOut }) {
  const { t } = useTranslation();
  if (request.order_id) {
    return <Button title={t('pharmacy.openOrder')} onPress={() => router.push(`/orders/${request.order_id}`)} />;
  }
  return <Button icon="refresh" title={t('pharmacy.offers.sendAgain')} onPress={() => repeatRequest(request)} />;
}
