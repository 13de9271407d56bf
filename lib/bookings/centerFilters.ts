import type { BookingKind, MedicalCenterSort, Specialty } from '@/lib/api/generated';

import { hasSpecialty } from './kinds';

export type CenterFilters = {
  kind?: BookingKind;
  specialty?: Specialty;
  has_home_visit?: boolean;
  sort?: MedicalCenterSort;
};

/** Sets `kind`, and removes the filters that no service of that kind can match. */
export function applyKindFilter(filters: CenterFilters, kind: BookingKind | undefined): CenterFilters {
  return {
    ...filters,
    kind,
    specialty: kind && !hasSpecialty(kind) ? undefined : filters.specialty,
    has_home_visit: kind === 'consultation' ? undefined : filters.has_home_visit,
  };
}
