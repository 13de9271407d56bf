import type { ComponentRef, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { colors, MAX_FONT_SCALE } from '@/constants/theme';
import { useDirection } from '@/lib/i18n';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { getInputStyle } from './TextField';

const MAX_QUERY_LENGTH = 120;

type SearchFieldProps = TextInputProps & {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const direction = useDirection();
  return (
    <View className="min-h-search flex-row items-center gap-2 rounded-full bg-surface pe-1 ps-4">
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        style={[getInputStyle(direction), { alignSelf: 'stretch', paddingVertical: 0 }]}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="text"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
