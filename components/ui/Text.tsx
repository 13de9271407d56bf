// eslint-disable-next-line no-restricted-imports
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, fonts, fontSizes, LINE_HEIGHT_RATIO, MAX_FONT_SCALE } from '@/constants/theme';
import { useDirection } from '@/lib/i18n';

type Variant = keyof typeof fontSizes;
type Weight = keyof typeof fonts;

const DEFAULT_WEIGHTS: Record<Variant, Weight> = {
  figure: 'black',
  headline: 'black',
  title: 'black',
  section: 'black',
  button: 'bold',
  body: 'regular',
  caption: 'regular',
};

type TextProps = NativeTextProps & {
  variant?: Variant;
  weight?: Weight;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
};

export function Text({ variant = 'body', weight, color = 'ink', align = 'start', style, ...props }: TextProps) {
  const direction = useDirection();
  const fontSize = fontSizes[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          color: colors[color],
          fontFamily: fonts[weight ?? DEFAULT_WEIGHTS[variant]],
          fontSize,
          lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
          textAlign: align,
          writingDirection: direction,
        },
        style,
      ]}
      {...props}
    />
  );
}
