import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoOwnListings({ onAdd }: { onAdd(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState illustration="camera" title={t('listings.owner.emptyTitle')} message={t('listings.owner.emptyMessage')}>
      <Button icon="add" title={t('listings.add')} onPress={onAdd} />
    </EmptyState>
  );
}
