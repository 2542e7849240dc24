export { SourcesScreen as default } from '../../../components/settings/SourcesScreen.tsx';
