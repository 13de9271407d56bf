import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/lib/services/map';
import { showToast } from '@/lib/toast';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('common.cannotOpenApp'), 'danger'));
}

export function callPhone(phone: string): void {
  openUrl(`tel:${phone}`);
}

export function openDirections({ lat, lng }: Coordinates): void {
  const iosUrl = `https://maps.apple.com/?daddr=${lat},${lng}`;
  openUrl(Platform.OS === 'ios' ? iosUrl : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`);
}
