export { CaptainApplicationScreen as default } from '@/components/onboarding/CaptainApplicationScreen';
