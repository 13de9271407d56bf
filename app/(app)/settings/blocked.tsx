export { BlockedPeopleScreen as default } from '@/components/moderation/BlockedPeopleScreen';
