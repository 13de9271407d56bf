export { StaffBookingScreen as default } from '@/components/medicalStaff/StaffBookingScreen';
