import { View } from 'react-native';

import type { MapService } from '@/lib/services/map';

export const map: MapService = { MapView: () => <View className="flex-1" /> };
