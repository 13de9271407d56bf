export { TeamScreen as default } from '@/components/vendorSettings/TeamScreen';
