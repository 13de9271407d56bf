import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row, RowGroup } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { sizes } from '@/constants/theme';
import { useLocationSearch } from '@/lib/addresses/geocoding';
import type { PickedLocation } from '@/lib/addresses/useLocationPicker';
import type { PlaceOut } from '@/lib/api/generated';
import type { Coordinates } from '@/lib/services/map';

type LocationSearchResultsProps = {
  searchText: string;
  /** Results near this point rank higher. */
  origin: Coordinates;
  onSelect(location: PickedLocation): void;
  onCancel(): void;
};

export function LocationSearchResults({ searchText, origin, onSelect, onCancel }: LocationSearchResultsProps) {
  const { t } = useTranslation();
  const searchQuery = useLocationSearch(searchText, origin);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(keyboardHeight, useSafeAreaInsets().bottom) + sizes.gutter;

  function selectPlace({ lat, lng, label, detail }: PlaceOut): void {
    onSelect({ lat, lng, label: [label, detail].filter(Boolean).join(t('addresses.separator')) });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
    >
      <QueryContent query={searchQuery} skeleton={<RowsSkeleton rowCount={6} />}>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>
              {items.map((result) => (
                <Row
                  key={`${result.label} ${result.lat} ${result.lng}`}
                  icon="location"
                  title={result.label}
                  subtitle={result.detail}
                  onPress={() => selectPlace(result)}
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              illustration="map"
              title={t('addresses.picker.noResultsTitle')}
              message={t('addresses.picker.noResultsMessage')}
            >
              <Button title={t('addresses.picker.backToMap')} onPress={onCancel} />
            </EmptyState>
          )
        }
      </QueryContent>
    </ScrollView>
  );
}
