export { WorkoutRoute as default } from '../../../components/workout/active/WorkoutRoute.tsx';
