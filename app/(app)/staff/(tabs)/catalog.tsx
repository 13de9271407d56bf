export { CatalogScreen as default } from '@/components/catalogEditor/CatalogScreen';
