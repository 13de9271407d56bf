export { ErrandScreen as default } from '@/components/errands/ErrandScreen';
