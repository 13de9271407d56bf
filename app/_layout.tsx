export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';
