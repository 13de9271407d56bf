export { ListingActivityScreen as default } from '@/components/listings/ListingActivityScreen';
