export { VendorListScreen as default } from '@/components/vendors/VendorListScreen';
