export { RentalRequestScreen as default } from '@/components/listings/RentalRequestScreen';
