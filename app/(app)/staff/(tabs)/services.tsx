export { ServicesScreen as default } from '@/components/medicalStaff/ServicesScreen';
