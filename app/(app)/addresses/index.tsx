export { AddressesScreen as default } from '@/components/addresses/AddressesScreen';
