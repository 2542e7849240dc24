export { NewDuelScreen as default } from '../../../components/social/duels/NewDuelScreen.tsx';
