export { OwnProfileScreen as default } from '@/components/people/own-profile-screen';
