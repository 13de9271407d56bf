export { DeleteAccountScreen as default } from '@/components/privacy/DeleteAccountScreen';
