export { WeekAheadScreen as default } from '../../../components/nutrition/WeekAheadScreen.tsx';
