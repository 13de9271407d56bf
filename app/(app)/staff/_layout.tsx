export { StaffLayout as default } from '@/components/shell/StaffLayout';

export const unstable_settings = { anchor: '(tabs)' };
