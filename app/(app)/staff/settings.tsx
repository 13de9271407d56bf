export { VendorSettingsScreen as default } from '@/components/vendorSettings/VendorSettingsScreen';
