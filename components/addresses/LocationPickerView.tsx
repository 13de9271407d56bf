import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { CenterPin } from '@/components/map/CenterPin';
import { BackButton } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { SearchField } from '@/components/ui/SearchField';
import { type PickedLocation, useLocationPicker } from '@/lib/addresses/useLocationPicker';
import { useServices } from '@/lib/services';

import { DistrictChips } from './DistrictChips';
import { LocationSearchResults } from './LocationSearchResults';
import { PinPanel } from './PinPanel';

export type LocationPickerViewProps = {
  initialLocation?: PickedLocation | null;
  /** Asks for the current position at once, for a location where the user probably is. */
  shouldLocateOnOpen?: boolean;
  onConfirm(location: PickedLocation): void;
  onClose(): void;
};

export function LocationPickerView({
  initialLocation,
  shouldLocateOnOpen = false,
  onConfirm,
  onClose,
}: LocationPickerViewProps) {
  const { t } = useTranslation();
  const { MapView } = useServices().map;
  const [searchText, setSearchText] = useState('');
  const picker = useLocationPicker(initialLocation, shouldLocateOnOpen);
  const isSearching = searchText.trim() !== '';

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
  }

  function showLocation(location: PickedLocation): void {
    closeSearch();
    picker.movePin(location);
  }

  return (
    <View className="flex-1 bg-background">
      <View className="z-10">
        <Hero>
          <View className="flex-row items-center gap-2">
            <BackButton onPress={isSearching ? closeSearch : onClose} />
            <View className="flex-1">
              <SearchField placeholder={t('addresses.picker.search')} value={searchText} onChangeText={setSearchText} />
            </View>
          </View>
          {!isSearching && <DistrictChips pin={picker.pin} onSelect={picker.movePin} />}
        </Hero>
      </View>
      {isSearching ? (
        <LocationSearchResults
          searchText={searchText}
          origin={picker.pin}
          onSelect={showLocation}
          onCancel={closeSearch}
        />
      ) : (
        <>
          <View className="-mb-7 -mt-10 flex-1">
            <MapView focus={[picker.pin]} onCenterChange={picker.movePin} />
            <CenterPin />
          </View>
          <PinPanel picker={picker} onConfirm={onConfirm} />
        </>
      )}
    </View>
  );
}
