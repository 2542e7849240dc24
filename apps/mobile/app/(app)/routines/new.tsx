import type { ReactNode } from 'react';
import { RoutineEditor } from '../../../components/routines/RoutineEditor.tsx';

export default function NewRoutineRoute(): ReactNode {
  return <RoutineEditor />;
}
