export { WellnessAgeScreen as default } from '../../components/assessment/wellness/WellnessAgeScreen.tsx';
