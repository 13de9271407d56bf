export { OffersScreen as default } from '@/components/pharmacy/OffersScreen';
