export { ListingEditorScreen as default } from '@/components/listings/ListingEditorScreen';
