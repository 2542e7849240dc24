export { CheckUpScreen as default } from '../../components/assessment/check-up/CheckUpScreen.tsx';
