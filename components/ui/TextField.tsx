import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, type TextStyle, View } from 'react-native';

import { colors, fonts, fontSizes, MAX_FONT_SCALE } from '@/constants/theme';
import { type Direction, useDirection } from '@/lib/i18n';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';

export function getInputStyle(direction: Direction): TextStyle {
  return {
    flex: 1,
    minWidth: 0,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: fontSizes.button,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: direction === 'rtl' ? 'right' : 'left',
  };
}

export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'style'> & {
    ref?: Ref<ComponentRef<typeof TextInput>>;
    prefix?: ReactNode;
    /** A unit after the value, such as a currency. */
    suffix?: string;
    /** For phone numbers, codes and barcodes. */
    isLeftToRight?: boolean;
  };

export function TextField({ label, hint, error, prefix, suffix, isLeftToRight, onBlur, ...props }: TextFieldProps) {
  const appDirection = useDirection();
  const direction = isLeftToRight ? 'ltr' : appDirection;
  const [isFocused, setIsFocused] = useState(false);
  const focusBorder = isFocused ? 'border-ink' : 'border-border';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        className={`flex-row items-center gap-3 rounded-row border-[1.5px] bg-surface px-4 ${error ? 'border-danger' : focusBorder}`}
        style={{ direction }}
      >
        {prefix}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[getInputStyle(direction), { minHeight: props.multiline ? 104 : 52, paddingVertical: 10 }]}
          {...props}
        />
        {suffix !== undefined && (
          <Text weight="bold" color="muted">
            {suffix}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

type FormFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'error'> & {
  control: Control<Values>;
  name: Path<Values>;
  isRequired?: boolean;
};

/** A `TextField` bound to react-hook-form. */
export function FormField<Values extends FieldValues>({ control, name, isRequired, ...props }: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { required: isRequired && t('fieldErrors.missing') } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
