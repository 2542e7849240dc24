export { DuelListScreen as default } from '../../../components/social/duels/DuelListScreen.tsx';
