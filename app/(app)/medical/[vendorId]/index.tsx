export { CenterScreen as default } from '@/components/bookings/CenterScreen';
