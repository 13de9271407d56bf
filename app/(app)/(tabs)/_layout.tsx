export { CustomerTabs as default } from '@/components/shell/CustomerTabs';
