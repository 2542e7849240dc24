import type { PhotoProblem, ScanView } from '@fettle/domain/body-scan';
import type { Prompt } from '../camera/prompts.ts';

export const VIEW_PROMPTS: Record<ScanView, Prompt> = {
  front: { title: 'Face the phone', detail: 'Arms away from your sides.' },
  side: { title: 'Turn sideways', detail: 'Arms forward, hands at eye level.' },
};

export const RETAKE_PROMPTS: Record<PhotoProblem, Prompt> = {
  noPerson: { title: 'Step into view', detail: 'We couldn’t see you in that photo.' },
  outOfFrame: { title: 'Move back', detail: 'Get your head and feet in view.' },
  tooFar: { title: 'Come closer', detail: 'You should fill most of the picture.' },
  notUpright: { title: 'Stand up straight', detail: 'Check that the phone is upright too.' },
  notFacing: { title: 'Turn to the front', detail: 'Keep your shoulders square to the phone.' },
  notSideways: { title: 'Turn further', detail: 'Point one shoulder at the phone.' },
  armsTooClose: {
    title: 'Arms further out',
    detail: 'Leave a gap beside your waist.',
  },
  armsTooLow: { title: 'Arms higher', detail: 'Arms forward, hands at eye level.' },
  unclearOutline: { title: 'Outline unclear', detail: 'Try more light, or a plainer background.' },
};
