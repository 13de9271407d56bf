export { StaffRequestScreen as default } from '@/components/pharmacyStaff/StaffRequestScreen';
