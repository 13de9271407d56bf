import { type ErrorBoundaryProps, router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { queryClient } from '@/lib/api/queryClient';
import { useServices } from '@/lib/services';

import { DirectionProvider } from './DirectionProvider';

/** Replaces the root layout after a rendering error, so none of that layout's providers are available. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  async function recoverApp(): Promise<void> {
    // The route or a cached response may have caused the error.
    queryClient.clear();
    await retry();
    router.replace('/');
  }

  return (
    <DirectionProvider>
      <View className="flex-1 justify-center bg-background">
        <EmptyState illustration="bandage" title={t('account.crashTitle')} message={t('account.crashMessage')}>
          <Button title={t('account.crashAction')} onPress={recoverApp} />
        </EmptyState>
      </View>
    </DirectionProvider>
  );
}
