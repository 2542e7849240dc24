export { AssessmentHub as default } from '../../../components/assessment/hub/AssessmentHub.tsx';
