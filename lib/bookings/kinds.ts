import type { IllustrationName } from '@/constants/illustrations';
import type { BookingKind, CustomerBooking, Specialty, StaffBooking } from '@/lib/api/generated';
import { en } from '@/locales/en';

export type Booking = CustomerBooking | StaffBooking;
export type BookingLocation = 'home' | 'center' | 'phone';

export const BOOKING_KINDS: BookingKind[] = ['clinic', 'lab', 'radiology', 'consultation'];
export const SPECIALTIES = Object.keys(en.bookings.specialties) as Specialty[];

export const KIND_ILLUSTRATIONS: Record<BookingKind, IllustrationName> = {
  clinic: 'stethoscope',
  lab: 'test_tube',
  radiology: 'x_ray',
  consultation: 'telephone',
};

export function hasSpecialty(kind: BookingKind): boolean {
  return kind === 'clinic' || kind === 'consultation';
}

export function getBookingLocation({ kind, at_home }: Pick<Booking, 'kind' | 'at_home'>): BookingLocation {
  if (kind === 'consultation') return 'phone';
  return at_home ? 'home' : 'center';
}
