export { SocialScreen as default } from '../../../components/social/SocialScreen.tsx';
