import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/lib/navigation';

import { IconButton } from './Button';
import { Text } from './Text';

export function BackButton({ onPress = goBack }: { onPress?(): void }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={onPress} />;
}

type HeaderProps = {
  title: string;
  action?: ReactNode;
  /** Gives a tab's first screen a large title and no back button. */
  isTabRoot?: boolean;
  /** Replaces leaving the route. */
  onBack?(): void;
};

export function Header({ title, action, isTabRoot, onBack }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-3" style={{ paddingTop: insets.top + 12 }}>
      {!isTabRoot && <BackButton onPress={onBack} />}
      <Text
        role="heading"
        variant={isTabRoot ? 'headline' : 'title'}
        align={isTabRoot ? 'start' : 'center'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </Text>
      <View className="min-w-control flex-row justify-end gap-2">{action}</View>
    </View>
  );
}
