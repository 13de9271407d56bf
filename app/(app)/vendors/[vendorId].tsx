export { VendorScreen as default } from '@/components/vendors/VendorScreen';
