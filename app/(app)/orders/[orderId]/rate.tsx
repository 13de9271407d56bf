export { RateScreen as default } from '@/components/rating/RateScreen';
