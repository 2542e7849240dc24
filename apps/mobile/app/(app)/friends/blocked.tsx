export { BlockedPeopleScreen as default } from '../../../components/social/people/BlockedPeopleScreen.tsx';
