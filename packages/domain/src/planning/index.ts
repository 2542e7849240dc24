export { hasPrerequisite } from './ability.ts';
export * from './activity.ts';
export {
  countEasierWeekSets,
  getBlock,
  getEasierWeekStart,
  isEasierWeek,
  startNextBlock,
} from './blocks.ts';
export {
  applyCheckInsToExercises,
  applyCheckInsToIntensity,
  getDayCheckIns,
  setDayCheckIns,
  applyCheckInsToEquipment,
} from './check-ins.ts';
export * from './current-workout.ts';
export * from './descriptions.ts';
export { estimateWorkoutSeconds } from './duration.ts';
export * from './eligibility.ts';
export * from './extra-workout.ts';
export { describeFocusWork, findFocusWork } from './focus.ts';
export * from './history.ts';
export {
  capIntensity,
  decideIntensity,
  EFFORT_WINDOW_DAYS,
  findLastEffort,
  getPlannedIntensity,
} from './intensity.ts';
export type { IntensityDecision, SessionEffort } from './intensity.ts';
export { isLift, isMainLift, isSteadyCardio } from './movements.ts';
export * from './routine-days.ts';
export { buildWeekSchedule, listPendingWorkouts } from './schedule.ts';
export type { DayStatus, OfferedWorkout, ScheduledDay, UnplannedDay } from './schedule.ts';
export * from './schema.ts';
export { fitToSessionLength } from './session-length.ts';
export { planConditioningExercise, planExercise } from './targets.ts';
export { buildPlanningMember } from './planning-member.ts';
export type { FocusArea, Member } from './member.ts';
export { isPlanCurrent, planWeek, type WeekPlanInput } from './week-plan.ts';
export * from './week-workouts.ts';
export { isSupportWork } from './workout-edits.ts';
export { getWorkoutKey } from './workout-key.ts';
