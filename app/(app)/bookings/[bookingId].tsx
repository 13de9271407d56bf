export { BookingScreen as default } from '@/components/bookings/BookingScreen';
