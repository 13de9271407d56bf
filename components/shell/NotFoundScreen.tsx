import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState illustration="map" title={t('common.notFoundTitle')} message={t('common.notFoundMessage')}>
        <Button title={t('common.goHome')} onPress={() => router.replace('/')} />
      </EmptyState>
    </View>
  );
}
