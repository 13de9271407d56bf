import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';
import { probeServer } from '@/lib/api/connectivity';
import { translateError } from '@/lib/api/errors';

import { Button } from './Button';
import { Picture } from './Illustration';
import { Text } from './Text';

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
};

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center px-4 py-10">
      <Picture illustration={illustration} size={120} radius={60} fill="cream" />
      <Text role="heading" variant="title" align="center" className="mt-4">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {Boolean(children) && <View className="mt-5 min-w-52 gap-2">{children}</View>}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="warning" title={t('common.errorTitle')} message={translateError(error, t)}>
      <Button icon="refresh" title={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="antenna" title={t('common.offlineTitle')} message={t('common.offlineMessage')}>
      <Button icon="refresh" title={t('common.retry')} onPress={probeServer} />
    </EmptyState>
  );
}
