export { VendorApplicationScreen as default } from '@/components/onboarding/VendorApplicationScreen';
