import { use } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import type { IllustrationName } from '@/constants/illustrations';
import { RedrawMarkerContext } from '@/lib/services/map';

const FILLS = { dark: 'bg-ink', brand: 'bg-brand', light: 'bg-surface' };

type MapPinProps = {
  icon?: IconName;
  illustration?: IllustrationName;
  /** Dark for a destination, brand for a captain, light for a vendor. An icon defaults to dark, an illustration to light. */
  tone?: keyof typeof FILLS;
};

/** A round marker. Android draws a marker as a bitmap that clips shadows, so a halo sets it off from the map. */
export function MapPin({ icon = 'location', illustration, tone = illustration ? 'light' : 'dark' }: MapPinProps) {
  const redrawMarker = use(RedrawMarkerContext);
  return (
    <View collapsable={false} className="rounded-full bg-ink/10 p-[3px]">
      <View className={`h-11 w-11 items-center justify-center rounded-full ${FILLS[tone]}`}>
        {illustration ? (
          <Illustration name={illustration} size={28} onDisplay={redrawMarker} />
        ) : (
          <Icon name={icon} color={tone === 'dark' ? 'surface' : 'ink'} />
        )}
      </View>
    </View>
  );
}
