export { CatalogImportScreen as default } from '@/components/catalogFiles/CatalogImportScreen';
