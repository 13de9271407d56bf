export { VendorReviewsScreen as default } from '@/components/rating/VendorReviewsScreen';
