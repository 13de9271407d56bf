export { RequestScreen as default } from '@/components/pharmacy/RequestScreen';
