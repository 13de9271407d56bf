export { ListingsScreen as default } from '@/components/listings/ListingsScreen';
