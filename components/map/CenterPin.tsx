import { View } from 'react-native';

import { MapPin } from './MapPin';

/** A pin over a map, whose tip marks the centre of their shared parent. */
export function CenterPin() {
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 top-0 h-1/2 items-center justify-end"
      style={{ pointerEvents: 'none' }}
    >
      <MapPin icon="basket" />
      <View className="-mt-1 h-4 w-[3px] bg-ink" />
      <View className="-mb-1.5 h-3 w-3 rounded-full border-2 border-ink bg-brand" />
    </View>
  );
}
