import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return <Icon name={isFilled ? 'star' : 'star-outline'} size={size} color={isFilled ? 'star' : 'muted'} />;
}

export function Stars({ stars, size = 16 }: { stars: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('rating.starsLabel', { stars })} className="flex-row gap-0.5">
      {STAR_VALUES.map((value) => (
        <Star key={value} isFilled={value <= stars} size={size} />
      ))}
    </View>
  );
}

type StarInputProps = { label: string; stars: number; onChange(stars: number): void };

/** Pressing the selected star again clears the rating. */
export function StarInput({ label, stars, onChange }: StarInputProps) {
  const { t } = useTranslation();

  function selectStars(value: number): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    onChange(value === stars ? 0 : value);
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center gap-1">
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === stars}
          aria-label={t('rating.starsLabel', { stars: value })}
          onPress={() => selectStars(value)}
          className="h-control w-control items-center justify-center"
        >
          <Star isFilled={value <= stars} size={34} />
        </Touchable>
      ))}
    </View>
  );
}
