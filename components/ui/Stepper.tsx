import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Text } from './Text';

type StepperProps = { label: string; value: number; onChange(value: number): void; min?: number; max?: number };

/** `label` names what is counted, for screen readers. */
export function Stepper({ label, value, onChange, min = 0, max = 99 }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-full bg-ink">
      <IconButton
        variant="dark"
        icon={value === 1 && min === 0 ? 'trash-outline' : 'remove'}
        label={t('common.decrease', { name: label })}
        onPress={() => onChange(Math.max(value - 1, min))}
      />
      <Text aria-live="polite" weight="black" color="surface" align="center" className="min-w-4">
        {value}
      </Text>
      <IconButton
        variant="dark"
        icon="add"
        label={t('common.increase', { name: label })}
        onPress={() => onChange(Math.min(value + 1, max))}
      />
    </View>
  );
}
