export { NewScanScreen as default } from '../../../components/body-scan/NewScanScreen.tsx';
