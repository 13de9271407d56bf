export { SlotsScreen as default } from '@/components/medicalStaff/SlotsScreen';
