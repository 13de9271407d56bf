export { CaptainEarningsScreen as default } from '@/components/earnings/CaptainEarningsScreen';
