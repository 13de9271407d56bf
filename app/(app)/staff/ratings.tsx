export { ReceivedRatingsScreen as default } from '@/components/rating/ReceivedRatingsScreen';
