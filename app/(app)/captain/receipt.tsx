export { ReceiptScreen as default } from '@/components/captain/ReceiptScreen';
