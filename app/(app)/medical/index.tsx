export { MedicalScreen as default } from '@/components/bookings/MedicalScreen';
