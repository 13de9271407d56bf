import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row } from '@/components/ui/Row';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { colors, shadows } from '@/constants/theme';
import type { PickedLocation, useLocationPicker } from '@/lib/addresses/useLocationPicker';

type Picker = ReturnType<typeof useLocationPicker>;

/** The panel under the picker's map: what the pin points at, and the confirmation. */
export function PinPanel({ picker, onConfirm }: { picker: Picker; onConfirm(location: PickedLocation): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { pickedLocation, locateFailure } = picker;
  return (
    <View
      className="gap-2 rounded-t-sheet bg-background px-gutter pt-4"
      style={{ paddingBottom: insets.bottom + 12, boxShadow: shadows.floating }}
    >
      {locateFailure === 'denied' && <PermissionNotice message={t('addresses.picker.denied')} />}
      {locateFailure && locateFailure !== 'denied' && <Notice message={t(`addresses.picker.${locateFailure}`)} />}
      <PinLabel picker={picker} />
      <View className="flex-row items-center gap-2">
        <Button
          flex={1}
          title={t('addresses.picker.confirm')}
          isDisabled={!pickedLocation}
          onPress={() => pickedLocation && onConfirm(pickedLocation)}
        />
        {picker.isLocating ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.ink} className="w-control" />
        ) : (
          <IconButton icon="locate" variant="dark" label={t('addresses.picker.locate')} onPress={picker.locateUser} />
        )}
      </View>
    </View>
  );
}

function PinLabel({ picker: { pickedLocation, labelQuery } }: { picker: Picker }) {
  const { t } = useTranslation();
  if (pickedLocation) return <Row icon="location" title={pickedLocation.label} subtitle={t('addresses.picker.hint')} />;
  if (labelQuery.data) return <Notice tone="danger" icon="alert-circle" message={t('errors.address_outside_egypt')} />;
  if (labelQuery.isPaused) return <Notice icon="cloud-offline" message={t('common.noConnection')} />;
  if (!labelQuery.error) return <ListSkeleton rowCount={1} pictureSize={40} />;
  return (
    <ErrorNotice error={labelQuery.error}>
      <Button isCompact variant="secondary" title={t('common.retry')} onPress={labelQuery.refetch} />
    </ErrorNotice>
  );
}
