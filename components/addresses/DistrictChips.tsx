import { useQuery } from '@tanstack/react-query';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { listSuggestedDistrictsOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';
import { isSamePoint } from '@/lib/map/region';
import type { Coordinates } from '@/lib/services/map';

export function DistrictChips({ pin, onSelect }: { pin: Coordinates; onSelect(point: Coordinates): void }) {
  const { pickName } = useFormatter();
  const districts = useQuery(listSuggestedDistrictsOptions()).data;
  if (!districts) return null;
  return (
    <ChipRow>
      {districts.map((district) => (
        <Chip
          key={district.name_en}
          label={pickName(district)}
          isSelected={isSamePoint(district, pin)}
          onPress={() => onSelect(district)}
        />
      ))}
    </ChipRow>
  );
}
