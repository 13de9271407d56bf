import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListingRow } from '@/components/listings/ListingRow';
import { ModerationButton } from '@/components/moderation/ModerationButton';
import { Button, IconButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { blockInquiryCounterpart, type InquiryDetail, reportListing } from '@/lib/api/generated';
import { getInquiryOptions, unblockInquiryCounterpartMutation } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { callPhone } from '@/lib/externalApps';
import { useFormatter } from '@/lib/i18n/format';
import { BLOCK_TOPICS } from '@/lib/moderation/topics';

import { MessageComposer } from './MessageComposer';
import { MessageList, MessagesSkeleton } from './MessageList';

export function InquiryScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { inquiryId } = useLocalSearchParams<{ inquiryId: string }>();
  const query = useQuery({
    ...getInquiryOptions({ path: { inquiry_id: inquiryId } }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const inquiry = query.data;
  if (!inquiry) {
    const skeleton = (
      <>
        <ListSkeleton rowCount={1} />
        <MessagesSkeleton />
      </>
    );
    return <PlaceholderScreen title={t('listings.inquiry.inbox')} query={query} skeleton={skeleton} />;
  }

  const openListing = () => router.navigate(`/listings/${inquiry.listing.id}`);
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <Screen header={<InquiryHeader inquiry={inquiry} />}>
        <View className="px-gutter pb-2">
          <ListingRow listing={inquiry.listing} onPress={inquiry.can_send ? openListing : undefined} />
        </View>
        <MessageList inquiry={inquiry} />
        <View className="gap-2 px-gutter pt-2" style={{ paddingBottom: bottom + 12 }}>
          {inquiry.can_send ? <MessageComposer inquiry={inquiry} /> : <ClosedNotice inquiry={inquiry} />}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

function InquiryHeader({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation();
  const name = useFormatter().pickName(inquiry.counterpart);
  const phone = inquiry.counterpart_phone;
  const listingPath = { listing_id: inquiry.listing.id };
  const actions = (
    <>
      {phone !== null && (
        <IconButton variant="primary" icon="call" label={t('common.call')} onPress={() => callPhone(phone)} />
      )}
      {!inquiry.is_blocked_by_me && (
        <ModerationButton
          authorName={name}
          sendReport={inquiry.side === 'customer' ? (body) => reportListing({ path: listingPath, body }) : undefined}
          blockAuthor={() => blockInquiryCounterpart({ path: { inquiry_id: inquiry.id } })}
        />
      )}
    </>
  );
  return <Header title={name} action={actions} />;
}

function ClosedNotice({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation();
  const unblocking = useApiMutation({ ...unblockInquiryCounterpartMutation(), invalidates: BLOCK_TOPICS });
  if (!inquiry.is_blocked_by_me) return <Notice icon="lock-closed" message={t('listings.inquiry.closed')} />;
  return (
    <Notice icon="ban" message={t('listings.inquiry.blocked')}>
      <Button
        isCompact
        variant="secondary"
        title={t('moderation.unblock')}
        isLoading={unblocking.isPending}
        onPress={() => unblocking.mutate({ path: { inquiry_id: inquiry.id } })}
      />
    </Notice>
  );
}
