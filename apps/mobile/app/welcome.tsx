export { SignInFlow as default } from '../components/auth/SignInFlow.tsx';
