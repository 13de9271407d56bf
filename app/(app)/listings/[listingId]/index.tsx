export { ListingScreen as default } from '@/components/listings/ListingScreen';
