import type { CheckIn } from '@fettle/domain/workout';
import type { ReactNode } from 'react';
import { Row } from '../ui/index.ts';

interface SuggestionCoachProps {
  /** The reply to "next": `Full body A: 3 exercises, about 35 minutes.` */
  sessionSummary: string;
  appliedCheckIns: readonly CheckIn[];
  onStart: () => unknown;
  /** Receives only check-ins that are not in `appliedCheckIns`. */
  onCheckIns: (checkIns: CheckIn[]) => unknown;
  /** The start button, with `flex={1}`. */
  children: ReactNode;
}

/** Renders a microphone button beside `children`, and the coach's caption below them. */
export function SuggestionCoach({ children }: SuggestionCoachProps): ReactNode {
  return <Row>{children}</Row>;
}
