import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import type { InquiryDetail, InquiryMessageOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { useInquiryMessages } from '@/lib/listings/useInquiryMessages';
import { isolateLines } from '@/lib/listings/userText';

import { RequestCard } from './RequestCard';

/** The list is inverted, so its header, which holds the open requests, is at the bottom. */
export function MessageList({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation();
  const { query, messages } = useInquiryMessages(inquiry);
  if (!messages) {
    return (
      <View className="flex-1 overflow-hidden px-gutter">
        <QueryPlaceholder query={query} />
      </View>
    );
  }

  return (
    <FlashList
      inverted
      data={messages}
      keyExtractor={({ number }) => String(number)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
      renderItem={({ item }) => <Message message={item} isOwn={item.side === inquiry.side} />}
      ListHeaderComponent={
        <View className="gap-2">
          {inquiry.open_requests.map((request) => (
            <RequestCard key={request.id} inquiry={inquiry} request={request} />
          ))}
        </View>
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="text"
            title={t('listings.inquiry.earlier')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        ) : (
          <Text variant="caption" color="muted" align="center" className="px-4 py-2">
            {t('listings.inquiry.phoneHint')}
          </Text>
        )
      }
    />
  );
}

function Message({ message, isOwn }: { message: InquiryMessageOut; isOwn: boolean }) {
  const { t } = useTranslation();
  const time = useFormatter().formatDayAndTime(message.created_at);
  if (message.request_status) {
    return (
      <View className="mb-2 self-center rounded-full bg-border px-3 py-0.5">
        <Text variant="caption" color="ink-soft" align="center">
          {`${t(`listings.request.events.${message.request_status}`)} · ${time}`}
        </Text>
      </View>
    );
  }
  return (
    <View
      className={`mb-2 max-w-[82%] rounded-row px-3 py-1.5 ${isOwn ? 'self-end bg-brand-soft' : 'self-start bg-surface'}`}
    >
      <Text selectable>{isolateLines(message.text)}</Text>
      <Text variant="caption" color="ink-soft" align="end">
        {time}
      </Text>
    </View>
  );
}
