import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { reverseGeocode } from '@/lib/api/generated';
import { CAIRO_CENTER } from '@/lib/map/region';
import { useServices } from '@/lib/services';
import type { Coordinates } from '@/lib/services/map';

import { useReverseGeocoding } from './geocoding';

export type PickedLocation = Coordinates & { label: string };
type LocateFailure = 'denied' | 'unavailable' | 'outsideEgypt';

/** The pin of a location picker, its label, and the lookup of the current position. */
export function useLocationPicker(initialLocation: PickedLocation | null | undefined, shouldLocateOnOpen: boolean) {
  const { location } = useServices();
  const [pin, setPin] = useState<Coordinates & { label?: string }>(initialLocation ?? CAIRO_CENTER);
  const positionLookup = useMutation({ mutationFn: findCurrentPosition });
  const labelQuery = useReverseGeocoding(pin, !pin.label);

  /** A pin without a `label` is named by reverse geocoding. */
  function movePin({ lat, lng, label }: typeof pin): void {
    setPin({ lat, lng, label });
    // Detaches a pending lookup, so that a late position does not move the pin again.
    positionLookup.reset();
  }

  async function findCurrentPosition(): Promise<Coordinates | LocateFailure> {
    if ((await location.permission.request()) !== 'granted') return 'denied';
    const position = await location.getCurrentPosition().catch(() => undefined);
    if (!position) return 'unavailable';
    // A query would pause while offline. A failure is shown by `labelQuery` once the pin has moved.
    const place = await reverseGeocode({ query: { lat: position.lat, lng: position.lng } }).catch(() => undefined);
    return place?.data.is_in_egypt === false ? 'outsideEgypt' : position;
  }

  function locateUser(): void {
    positionLookup.mutate(undefined, { onSuccess: (result) => typeof result !== 'string' && movePin(result) });
  }

  const locateOnOpen = useEffectEvent(() => shouldLocateOnOpen && locateUser());
  useEffect(() => void locateOnOpen(), []);

  const label = pin.label || (labelQuery.data?.is_in_egypt && labelQuery.data.label);
  const pickedLocation = label ? { lat: pin.lat, lng: pin.lng, label } : undefined;
  const locateFailure = typeof positionLookup.data === 'string' ? positionLookup.data : undefined;
  return { pin, pickedLocation, labelQuery, isLocating: positionLookup.isPending, locateFailure, movePin, locateUser };
}
