export { SalesScreen as default } from '@/components/earnings/SalesScreen';
