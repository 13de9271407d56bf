export { OpeningHoursScreen as default } from '@/components/vendorSettings/OpeningHoursScreen';
