export { CaptainLayout as default } from '@/components/shell/CaptainLayout';

export const unstable_settings = { anchor: '(tabs)' };
