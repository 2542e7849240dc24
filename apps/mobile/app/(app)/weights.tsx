export { WeightsScreen as default } from '../../components/inventory/WeightsScreen.tsx';
