import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { getInputStyle } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { colors, MAX_FONT_SCALE, sizes } from '@/constants/theme';
import { type InquiryDetail, sendInquiryMessage } from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDirection } from '@/lib/i18n';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_INPUT_HEIGHT = 120;
const SUGGESTIONS = ['available', 'viewing', 'price'] as const;

export function MessageComposer({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation();
  const direction = useDirection();
  const [draft, setDraft] = useState('');
  const { discardSheet } = useDiscardGuard(draft.trim() !== '');
  const path = { inquiry_id: inquiry.id };
  const sending = useApiMutation({
    mutationFn: (text: string) =>
      sendIdempotently('sendInquiryMessage', [path, text], (headers) =>
        sendInquiryMessage({ path, body: { text }, headers }),
      ),
    invalidates: ['listings'],
    // Whatever was typed while the message was being sent stays.
    onSuccess: (_, text) => setDraft((current) => (current.startsWith(text) ? current.slice(text.length) : current)),
  });
  const isFirstContact = inquiry.counterpart_phone === null && inquiry.open_requests.length === 0;
  const hasSuggestions = inquiry.side === 'customer' && isFirstContact && draft === '';

  return (
    <>
      {hasSuggestions && (
        <ChipRow>
          {SUGGESTIONS.map((key) => t(`listings.inquiry.suggestions.${key}`)).map((text) => (
            <Chip key={text} label={text} onPress={() => setDraft(text)} />
          ))}
        </ChipRow>
      )}
      <View className="flex-row items-end gap-2 rounded-sheet bg-surface p-1 ps-4">
        <TextInput
          multiline
          aria-label={t('listings.inquiry.input')}
          placeholder={t('listings.inquiry.input')}
          placeholderTextColor={colors.muted}
          maxLength={MAX_MESSAGE_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          style={[
            getInputStyle(direction),
            { minHeight: sizes.control, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 8 },
          ]}
        />
        <IconButton
          variant="primary"
          icon="send"
          label={t('listings.inquiry.send')}
          isDisabled={draft.trim() === '' || sending.isPending}
          onPress={() => sending.mutate(draft)}
        />
      </View>
      {discardSheet}
    </>
  );
}
