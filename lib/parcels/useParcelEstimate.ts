import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type Control, useWatch } from 'react-hook-form';

import { estimateParcelOptions } from '@/lib/api/queries';
import { CAIRO_CENTER } from '@/lib/map/region';

import type { ParcelFormValues } from './parcelForm';

/** Prices the parcel as soon as both stops have a location. */
export function useParcelEstimate(control: Control<ParcelFormValues>) {
  const [pickup, dropoff, size] = useWatch({ control, name: ['pickup.location', 'dropoff.location', 'size'] });
  // The generated options need coordinates even while the query is disabled.
  const origin = pickup ?? CAIRO_CENTER;
  const destination = dropoff ?? CAIRO_CENTER;
  const query = { from_lat: origin.lat, from_lng: origin.lng, to_lat: destination.lat, to_lng: destination.lng, size };
  return useQuery({
    ...estimateParcelOptions({ query }),
    enabled: Boolean(pickup && dropoff),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
