import { describeEffortLimit, findPregnancyPrompt } from '@fettle/domain/screening';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/useClock.ts';
import { useMember } from '../../hooks/workout/useMember.ts';
import { AdviceBanner } from '../profile/AdviceNotice.tsx';

export function PlanAdviceBanner(): ReactNode {
  const member = useMember();
  const prompt = findPregnancyPrompt(member, useToday());
  const effortLimit = describeEffortLimit(member.limits);
  return <AdviceBanner effect={prompt === null ? effortLimit : `${effortLimit} ${prompt}`} />;
}
