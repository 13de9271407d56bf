import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationField } from '@/components/addresses/LocationField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/TextField';
import type { ErrandFormValues } from '@/lib/errands/errandForm';

export function StoreCard({ control }: { control: Control<ErrandFormValues> }) {
  const { t } = useTranslation();
  const { field: location } = useController({ control, name: 'store_location' });
  return (
    <Card className="gap-3">
      <FormField
        control={control}
        name="store_text"
        label={t('errands.storeName')}
        placeholder={t('errands.storePlaceholder')}
      />
      <LocationField
        label={t('errands.storeLocation')}
        hint={location.value ? undefined : t('errands.storeLocationHint')}
        value={location.value}
        onChange={location.onChange}
      />
      {location.value && (
        <Button
          isCompact
          variant="dangerText"
          title={t('errands.removeStoreLocation')}
          onPress={() => location.onChange(null)}
        />
      )}
    </Card>
  );
}
