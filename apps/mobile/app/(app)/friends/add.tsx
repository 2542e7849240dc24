export { AddFriendScreen as default } from '../../../components/social/friends/AddFriendScreen.tsx';
