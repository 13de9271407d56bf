export { VendorOrderScreen as default } from '@/components/incoming/VendorOrderScreen';
