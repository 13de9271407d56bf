export { JobHistoryScreen as default } from '@/components/captain/JobHistoryScreen';
