import { ARM_CLIPS } from './arms.ts';
import { BALANCE_CLIPS } from './balance.ts';
import { CHEST_PRESS_CLIPS } from './chest-presses.ts';
import { FLEXIBILITY_CLIPS } from './flexibility.ts';
import { GAIT_CLIPS } from './gait.ts';
import { HINGE_CLIPS } from './hinges.ts';
import { JUMP_CLIPS } from './jumps.ts';
import { LUNGE_CLIPS } from './lunges.ts';
import { MARCH_CLIPS } from './marches.ts';
import { MEASUREMENT_CLIPS } from './measurements.ts';
import { OVERHEAD_PRESS_CLIPS } from './overhead-presses.ts';
import { PLANK_CLIPS } from './planks.ts';
import { QUADRUPED_CLIPS } from './quadruped.ts';
import { ROW_CLIPS } from './rows.ts';
import { SHOULDER_CLIPS } from './shoulders.ts';
import { SQUAT_CLIPS } from './squats.ts';
import { SUPINE_CLIPS } from './supine.ts';
import type { Clip, ClipsByCode } from './types.ts';
import { VERTICAL_PULL_CLIPS } from './vertical-pulls.ts';

const CLIPS: ClipsByCode = {
  ...ARM_CLIPS,
  ...BALANCE_CLIPS,
  ...CHEST_PRESS_CLIPS,
  ...FLEXIBILITY_CLIPS,
  ...GAIT_CLIPS,
  ...HINGE_CLIPS,
  ...JUMP_CLIPS,
  ...LUNGE_CLIPS,
  ...MARCH_CLIPS,
  ...MEASUREMENT_CLIPS,
  ...OVERHEAD_PRESS_CLIPS,
  ...PLANK_CLIPS,
  ...QUADRUPED_CLIPS,
  ...ROW_CLIPS,
  ...SHOULDER_CLIPS,
  ...SQUAT_CLIPS,
  ...SUPINE_CLIPS,
  ...VERTICAL_PULL_CLIPS,
};

export const CLIP_CODES = Object.keys(CLIPS);

export function getClip(code: string): Clip {
  if (!CLIP_CODES.includes(code)) {
    throw new Error(`Unknown clip code "${code}"; expected one of: ${CLIP_CODES.join(', ')}`);
  }
  return CLIPS[code];
}
