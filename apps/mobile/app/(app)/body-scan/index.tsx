export { BodyScanScreen as default } from '../../../components/body-scan/BodyScanScreen.tsx';
