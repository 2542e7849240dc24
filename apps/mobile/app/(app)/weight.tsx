export { WeightScreen as default } from '../../components/weight/WeightScreen.tsx';
