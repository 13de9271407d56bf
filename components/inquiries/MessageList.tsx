import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, sizes } from '@/constants/theme';
import type { InquiryDetail } from '@/lib/api/generated';
import { useInquiryMessages } from '@/lib/listings/useInquiryMessages';

import { ListingRequestCard } from './ListingRequestCard';
import { MessageRow } from './MessageRow';

/** The list is inverted, so its header is at the bottom and its footer at the top. */
export function MessageList({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation();
  const { query, messages } = useInquiryMessages(inquiry);
  if (!messages) {
    return (
      <View className="flex-1 overflow-hidden px-gutter">
        <QueryPlaceholder query={query} skeleton={<MessagesSkeleton />} />
      </View>
    );
  }

  return (
    <FlashList
      inverted
      data={messages}
      keyExtractor={({ number }) => String(number)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
      renderItem={({ item, index }) => (
        <MessageRow message={item} previousMessage={messages[index + 1]} isOwn={item.side === inquiry.side} />
      )}
      ListHeaderComponent={<OpenRequests inquiry={inquiry} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            title={t('listings.inquiry.earlier')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        ) : (
          <InquiryHints inquiry={inquiry} />
        )
      }
    />
  );
}

/** Hidden while the keyboard is open, because a card would fill the space that is left for the messages. */
function OpenRequests({ inquiry }: { inquiry: InquiryDetail }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <View className="gap-2">
      {inquiry.open_requests.map((request) => (
        <ListingRequestCard key={request.id} inquiry={inquiry} request={request} />
      ))}
    </View>
  );
}

function InquiryHints({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pb-2">
      {inquiry.side === 'customer' && <Notice icon="shield-checkmark" message={t('listings.detail.safety')} />}
      {inquiry.can_send && inquiry.counterpart_phone === null && (
        <Text variant="caption" color="muted" align="center">
          {t(`listings.inquiry.phoneHints.${inquiry.side}`)}
        </Text>
      )}
    </View>
  );
}

export function MessagesSkeleton() {
  return (
    <SkeletonGroup className="grow justify-end gap-2">
      {(['55%', '70%', '45%', '60%'] as const).map((width, index) => (
        <View key={width} className={index % 2 === 0 ? 'items-end' : 'items-start'}>
          <Skeleton height={58} width={width} radius={radii.row} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
