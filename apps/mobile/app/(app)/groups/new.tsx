export { NewGroupScreen as default } from '../../../components/social/groups/NewGroupScreen.tsx';
