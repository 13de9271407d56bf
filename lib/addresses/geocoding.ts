import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { reverseGeocodeOptions, searchPlacesOptions } from '@/lib/api/queries';
import { useLanguage } from '@/lib/i18n';
import type { Coordinates } from '@/lib/services/map';

/** Labels follow the request's language. Naming the header here puts it into the query key. */
function useLanguageHeaders() {
  return { 'Accept-Language': useLanguage() };
}

export function useReverseGeocoding({ lat, lng }: Coordinates, isEnabled: boolean) {
  const headers = useLanguageHeaders();
  return useQuery({ ...reverseGeocodeOptions({ query: { lat, lng }, headers }), enabled: isEnabled });
}

export function useLocationSearch(searchText: string, { lat, lng }: Coordinates) {
  const q = useDebouncedValue(searchText.trim());
  const headers = useLanguageHeaders();
  return useQuery({ ...searchPlacesOptions({ query: { q, lat, lng }, headers }), placeholderData: keepPreviousData });
}
