import { applyKindFilter } from '@/lib/bookings/centerFilters';

const FILTERS = { specialty: 'cardiology', has_home_visit: true } as const;

test('choosing lab tests removes the specialty filter', () => {
  expect(applyKindFilter(FILTERS, 'lab')).toEqual({ kind: 'lab', has_home_visit: true });
});

test('choosing consultations removes the home visit filter', () => {
  expect(applyKindFilter(FILTERS, 'consultation')).toEqual({ kind: 'consultation', specialty: 'cardiology' });
});
