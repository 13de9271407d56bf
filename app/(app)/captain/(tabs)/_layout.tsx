export { CaptainTabs as default } from '@/components/shell/CaptainLayout';
