export { FriendsScreen as default } from '../../../components/social/friends/FriendsScreen.tsx';
