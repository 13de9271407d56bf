export { BusinessProfileScreen as default } from '@/components/vendorSettings/BusinessProfileScreen';
