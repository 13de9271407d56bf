export { SectionsScreen as default } from '@/components/catalogEditor/SectionsScreen';
