import { type CoachVoice, listCoachVoices } from '@fettle/domain/coach';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../providers/services-context.ts';
import { useProfile } from '../useProfile.ts';

interface CoachVoices {
  voicesQuery: UseQueryResult<CoachVoice[]>;
  /** `undefined` for the default voice, which also replaces a voice chosen on another phone. */
  selectedVoice: CoachVoice | undefined;
}

export function useCoachVoices(): CoachVoices {
  const { speechSynthesizer } = useServices();
  const { coachVoiceId } = useProfile();
  const voicesQuery = useQuery({
    queryKey: ['coachVoices'],
    queryFn: async () => listCoachVoices(await speechSynthesizer.listVoices()),
    networkMode: 'always',
  });
  return { voicesQuery, selectedVoice: voicesQuery.data?.find(({ id }) => id === coachVoiceId) };
}
