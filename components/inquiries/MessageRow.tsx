import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { InquiryMessageOut } from '@/lib/api/generated';
import { getCairoDate, useFormatter } from '@/lib/i18n/format';
import { isolateLines, joinParts } from '@/lib/text';

type MessageRowProps = { message: InquiryMessageOut; previousMessage?: InquiryMessageOut; isOwn: boolean };

/** A text message or a change of a request, below its date when it is the first of a day. */
export function MessageRow({ message, previousMessage, isOwn }: MessageRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { text, request_status, created_at } = message;
  const isFirstOfDay = !previousMessage || getCairoDate(previousMessage.created_at) !== getCairoDate(created_at);
  return (
    <View className="gap-2 pb-2">
      {isFirstOfDay && (
        <Text variant="caption" weight="bold" color="muted" align="center">
          {formatDay(created_at)}
        </Text>
      )}
      {request_status ? (
        <View className="self-center rounded-full bg-border px-3 py-0.5">
          <Text variant="caption" color="ink-soft" align="center">
            {joinParts(t(`listings.request.events.${request_status}`), formatTime(created_at))}
          </Text>
        </View>
      ) : (
        <View
          className={`max-w-[82%] rounded-row px-3 py-1.5 ${isOwn ? 'self-end bg-brand-soft' : 'self-start bg-surface'}`}
        >
          <Text selectable>{isolateLines(text)}</Text>
          <Text variant="caption" color="ink-soft" align="end">
            {formatTime(created_at)}
          </Text>
        </View>
      )}
    </View>
  );
}
