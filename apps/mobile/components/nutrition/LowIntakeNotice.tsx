import { describeLowIntake } from '@fettle/domain/nutrition';
import type { ReactNode } from 'react';
import { usePastDiary } from '../../hooks/nutrition/usePastDiary.ts';
import { useProfile } from '../../hooks/useProfile.ts';
import { Notice } from '../ui/index.ts';

const RECENT_DAY_COUNT = 7;

export function LowIntakeNotice(): ReactNode {
  const profile = useProfile();
  const diary = usePastDiary(RECENT_DAY_COUNT);
  const message = diary && describeLowIntake(profile, diary);
  if (!message) return null;
  return <Notice tone="warning" title="You may be eating too little" message={message} />;
}
