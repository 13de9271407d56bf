import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '@/lib/api/errors';

import { type Tone, TONES } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type NoticeProps = { message: string; tone?: Tone; icon?: IconName; children?: ReactNode };

/** A tinted line of information, with optional actions below it. */
export function Notice({ message, tone = 'brand', icon = 'information-circle', children }: NoticeProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={`gap-2 rounded-row px-3 py-2.5 ${className}`}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} color={color} />
        <Text weight="bold" color={color} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ErrorNotice({ error, children }: { error: unknown; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" icon="alert-circle" message={translateError(error, t)}>
      {children}
    </Notice>
  );
}
