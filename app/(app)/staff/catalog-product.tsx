export { ProductScreen as default } from '@/components/catalogEditor/ProductScreen';
