import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export type FieldFrameProps = { label: string; hint?: string; error?: string };

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text weight="bold">{label}</Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}
