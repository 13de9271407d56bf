export { PointsScreen as default } from '@/components/wallet/PointsScreen';
