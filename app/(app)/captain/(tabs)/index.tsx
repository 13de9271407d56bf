export { CaptainHomeScreen as default } from '@/components/captain/CaptainHomeScreen';
