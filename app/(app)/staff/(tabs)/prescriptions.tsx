export { RequestInboxScreen as default } from '@/components/pharmacyStaff/RequestInboxScreen';
