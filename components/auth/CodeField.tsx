import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { colors, fonts, fontSizes, radii } from '@/constants/theme';
import { normalizeDigits } from '@/lib/i18n/format';

export const CODE_LENGTH = 6;

const CELL_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 56,
  margin: 0,
  borderWidth: 1.5,
  borderBottomWidth: 1.5,
  borderRadius: radii.thumbnail,
  backgroundColor: colors.surface,
  color: colors.ink,
  fontFamily: fonts.bold,
  fontSize: fontSizes.title,
  fontWeight: 'normal',
  paddingVertical: 0,
} as const;

type CodeFieldProps = { error?: string; onChange(code: string): void };

/**
 * The library drops Arabic-Indic digits and keeps one digit of a pasted code, so this component handles the text
 * itself. Focus stays on the last filled cell, whose text replaces the last digit.
 */
export function CodeField({ error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const cellsRef = useRef<OtpTextInput>(null);
  const codeRef = useRef('');

  function changeCellText(text: string): void {
    const digits = normalizeDigits(text).replace(/\D/g, '');
    const isWholeCode = digits.length >= CODE_LENGTH;
    const code = isWholeCode ? digits.slice(-CODE_LENGTH) : codeRef.current.slice(0, -1) + digits;
    codeRef.current = code.slice(0, CODE_LENGTH);
    cellsRef.current?.setValue(codeRef.current);
    onChange(codeRef.current);
  }

  const cellProps = {
    'aria-label': t('auth.code'),
    autoComplete: 'sms-otp',
    textContentType: 'oneTimeCode',
    caretHidden: true,
    maxLength: 2 * CODE_LENGTH,
    onKeyPress: undefined,
    onChangeText: changeCellText,
  } satisfies TextInputProps;

  return (
    <FieldFrame label={t('auth.code')} error={error}>
      <OtpTextInput
        {...cellProps}
        ref={cellsRef}
        autoFocus
        inputCount={CODE_LENGTH}
        keyboardType="number-pad"
        onFocus={() => cellsRef.current?.setValue(codeRef.current)}
        tintColor={error ? colors.danger : colors.ink}
        offTintColor={error ? colors.danger : colors.border}
        containerStyle={{ direction: 'ltr', gap: 8 }}
        textInputStyle={CELL_STYLE}
      />
    </FieldFrame>
  );
}
