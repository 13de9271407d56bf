export { ScanScreen as default } from '@/components/pharmacy/ScanScreen';
