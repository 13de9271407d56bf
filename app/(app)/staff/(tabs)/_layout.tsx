export { StaffTabs as default } from '@/components/shell/StaffLayout';
