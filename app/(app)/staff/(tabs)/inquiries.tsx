export { VendorInboxScreen as default } from '@/components/inquiries/VendorInboxScreen';
