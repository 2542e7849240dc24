export { JoinGroupScreen as default } from '../../../components/social/groups/JoinGroupScreen.tsx';
