import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BasketMark } from '@/components/ui/BasketMark';
import { BackButton } from '@/components/ui/Header';
import { WeavePattern } from '@/components/ui/Hero';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';

const HERO_HEIGHT_FRACTION = 0.44;
const MIN_HERO_HEIGHT = 250;
const MARK_AND_NAME_HEIGHT = 215;
const MIN_HEADLINE_WIDTH = 360;
/** Keeps the button below the focused field above the keyboard too. */
const KEYBOARD_OFFSET = 130;

type AuthScreenProps = { title: string; message: string; hasBackButton?: boolean; children: ReactNode };

/** The frame of the sign-in steps: the basket above a panel. */
export function AuthScreen({ title, message, hasBackButton, children }: AuthScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const heroHeight = Math.max(height * HERO_HEIGHT_FRACTION, MIN_HERO_HEIGHT);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="items-center" style={{ height: heroHeight }}>
        <WeavePattern />
        <View>
          <BasketMark ropeLength={heroHeight - MARK_AND_NAME_HEIGHT} />
        </View>
        <Text variant="figure" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
        <View className="absolute inset-x-6 bottom-14 top-[30%] justify-between">
          <View className="flex-row justify-between">
            <Illustration name="pill" size={56} />
            <Illustration name="burger" size={56} />
          </View>
          <View className="flex-row justify-between">
            <Illustration name="parcel" size={56} />
            <Illustration name="scooter" size={60} />
          </View>
        </View>
        {hasBackButton && (
          <View className="absolute start-gutter" style={{ top: insets.top + 12 }}>
            <BackButton />
          </View>
        )}
      </View>
      <View
        className="-mt-7 grow gap-4 rounded-t-sheet bg-background px-5 pt-6"
        style={{ paddingBottom: insets.bottom + sizes.gutter }}
      >
        <View>
          <Text role="heading" variant={width < MIN_HEADLINE_WIDTH ? 'title' : 'headline'}>
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
