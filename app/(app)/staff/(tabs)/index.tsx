export { StaffHomeScreen as default } from '@/components/shell/StaffLayout';
