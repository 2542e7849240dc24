import { ARM_PAD_CLIPS } from './arm-pad.ts';
import { BACK_EXTENSION_CLIPS } from './back-extension.ts';
import { BALANCE_CLIPS } from './balance.ts';
import { BAR_CURL_CLIPS } from './bar-curls.ts';
import { BENT_OVER_ROW_CLIPS } from './bent-over-rows.ts';
import { CABLE_CLIPS } from './cables.ts';
import { CALF_CLIPS } from './calves.ts';
import { CARDIO_MACHINE_CLIPS } from './cardio-machines.ts';
import { CHEST_PRESS_CLIPS } from './chest-presses.ts';
import { CURL_CLIPS } from './curls.ts';
import { DIP_CLIPS } from './dips.ts';
import { FLEXIBILITY_CLIPS } from './flexibility.ts';
import { GAIT_CLIPS } from './gait.ts';
import { HANGING_CLIPS } from './hanging.ts';
import { HINGE_CLIPS } from './hinges.ts';
import { HIP_THRUST_CLIPS } from './hip-thrusts.ts';
import { JUMP_CLIPS } from './jumps.ts';
import { KNEELING_CLIPS } from './kneeling.ts';
import { LEG_MACHINE_CLIPS } from './leg-machines.ts';
import { LUNGE_CLIPS } from './lunges.ts';
import { MACHINE_PRESS_CLIPS } from './machine-presses.ts';
import { MACHINE_PULL_CLIPS } from './machine-pulls.ts';
import { MARCH_CLIPS } from './marches.ts';
import { MEASUREMENT_CLIPS } from './measurements.ts';
import { OVERHEAD_PRESS_CLIPS } from './overhead-presses.ts';
import { PLANK_CLIPS } from './planks.ts';
import { POWER_CLEAN_CLIPS } from './power-clean.ts';
import { PULLDOWN_CLIPS } from './pulldowns.ts';
import { QUADRUPED_CLIPS } from './quadruped.ts';
import { ROW_CLIPS } from './rows.ts';
import { SHOULDER_LEVER_CLIPS } from './shoulder-levers.ts';
import { SHOULDER_CLIPS } from './shoulders.ts';
import { SLED_CLIPS } from './sleds.ts';
import { SMITH_MACHINE_CLIPS } from './smith-machine.ts';
import { SQUAT_CLIPS } from './squats.ts';
import { SUPINE_CLIPS } from './supine.ts';
import { TRICEPS_CLIPS } from './triceps.ts';
import type { Clip, ClipsByCode } from './types.ts';

const CLIPS: ClipsByCode = {
  ...ARM_PAD_CLIPS,
  ...BACK_EXTENSION_CLIPS,
  ...BALANCE_CLIPS,
  ...BAR_CURL_CLIPS,
  ...BENT_OVER_ROW_CLIPS,
  ...CABLE_CLIPS,
  ...CALF_CLIPS,
  ...CARDIO_MACHINE_CLIPS,
  ...CHEST_PRESS_CLIPS,
  ...CURL_CLIPS,
  ...DIP_CLIPS,
  ...FLEXIBILITY_CLIPS,
  ...GAIT_CLIPS,
  ...HANGING_CLIPS,
  ...HINGE_CLIPS,
  ...HIP_THRUST_CLIPS,
  ...JUMP_CLIPS,
  ...KNEELING_CLIPS,
  ...LEG_MACHINE_CLIPS,
  ...LUNGE_CLIPS,
  ...MACHINE_PRESS_CLIPS,
  ...MACHINE_PULL_CLIPS,
  ...MARCH_CLIPS,
  ...MEASUREMENT_CLIPS,
  ...OVERHEAD_PRESS_CLIPS,
  ...PLANK_CLIPS,
  ...POWER_CLEAN_CLIPS,
  ...PULLDOWN_CLIPS,
  ...QUADRUPED_CLIPS,
  ...ROW_CLIPS,
  ...SHOULDER_CLIPS,
  ...SHOULDER_LEVER_CLIPS,
  ...SLED_CLIPS,
  ...SMITH_MACHINE_CLIPS,
  ...SQUAT_CLIPS,
  ...SUPINE_CLIPS,
  ...TRICEPS_CLIPS,
};

export const CLIP_CODES = Object.keys(CLIPS);

export function getClip(code: string): Clip {
  if (!CLIP_CODES.includes(code)) {
    throw new Error(`Unknown clip code "${code}"; expected one of: ${CLIP_CODES.join(', ')}`);
  }
  return CLIPS[code];
}
