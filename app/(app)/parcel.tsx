export { ParcelScreen as default } from '@/components/parcels/ParcelScreen';
