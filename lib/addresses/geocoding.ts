import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Locale } from '@/lib/api/generated';
import { reverseGeocodeOptions, searchPlacesOptions } from '@/lib/api/queries';
import { useLanguage } from '@/lib/i18n';
import type { Coordinates } from '@/lib/services/map';

/** Labels follow the request's language. Naming the header here puts it into the query key. */
function buildHeaders(language: Locale) {
  return { 'Accept-Language': language };
}

export function getReverseGeocodeOptions({ lat, lng }: Coordinates, language: Locale) {
  return reverseGeocodeOptions({ query: { lat, lng }, headers: buildHeaders(language) });
}

export function useLocationSearch(searchText: string, { lat, lng }: Coordinates) {
  const q = useDebouncedValue(searchText.trim());
  const headers = buildHeaders(useLanguage());
  return useQuery({ ...searchPlacesOptions({ query: { q, lat, lng }, headers }), placeholderData: keepPreviousData });
}
