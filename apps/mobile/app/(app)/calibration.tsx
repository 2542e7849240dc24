export { CalibrationScreen as default } from '../../components/calibration/CalibrationScreen.tsx';
