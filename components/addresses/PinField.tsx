import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CenterPin } from '@/components/map/CenterPin';
import { Button } from '@/components/ui/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type AddressFormValues, isPinAdjustment } from '@/lib/addresses/addressForm';
import type { PickedLocation } from '@/lib/addresses/useLocationPicker';
import { useServices } from '@/lib/services';

import { LocationPicker } from './LocationPicker';

/** A small map of the address, with the button that moves its pin. */
export function PinField({ form }: { form: UseFormReturn<AddressFormValues> }) {
  const { t } = useTranslation();
  const { MapView } = useServices().map;
  const picker = useDisclosure();
  const [lat, lng, text] = useWatch({ control: form.control, name: ['lat', 'lng', 'text'] });

  function setLocation(location: PickedLocation): void {
    form.setValue('lat', location.lat, { shouldDirty: true });
    form.setValue('lng', location.lng, { shouldDirty: true });
    if (!isPinAdjustment({ lat, lng }, location)) form.setValue('text', location.label, { shouldDirty: true });
  }

  return (
    <View className="h-40 overflow-hidden rounded-card">
      <MapView focus={[{ lat, lng }]} isInteractive={false} />
      <CenterPin />
      <View className="absolute bottom-2 end-2">
        <Button isCompact variant="dark" icon="map-outline" title={t('addresses.movePin')} onPress={picker.open} />
      </View>
      <LocationPicker
        isOpen={picker.isOpen}
        initialLocation={{ lat, lng, label: text }}
        onConfirm={setLocation}
        onClose={picker.close}
      />
    </View>
  );
}
