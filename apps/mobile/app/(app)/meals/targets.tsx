export { TargetsScreen as default } from '../../../components/nutrition/TargetsScreen.tsx';
