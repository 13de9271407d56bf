export { EditAddressScreen as default } from '@/components/addresses/EditAddressScreen';
