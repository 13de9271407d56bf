export { InquiryScreen as default } from '@/components/inquiries/InquiryScreen';
