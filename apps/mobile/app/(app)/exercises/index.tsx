import type { ReactNode } from 'react';
import { LibraryScreen } from '../../../components/exercises/LibraryScreen.tsx';

export default function LibraryRoute(): ReactNode {
  return <LibraryScreen />;
}
