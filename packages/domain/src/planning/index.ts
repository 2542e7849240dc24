export {
  applyCheckInsToExercises,
  applyCheckInsToIntensity,
  getDayCheckIns,
  setDayCheckIns,
  applyCheckInsToEquipment,
} from './check-ins.ts';
export { planConditioningExercise } from './conditioning.ts';
export * from './descriptions.ts';
export { estimateWorkoutSeconds, fitToSessionLength } from './duration.ts';
export * from './eligibility.ts';
export * from './extra-workout.ts';
export * from './history.ts';
export { capIntensity, decideIntensity, EFFORT_WINDOW_DAYS, findLastEffort } from './intensity.ts';
export type { IntensityDecision, SessionEffort } from './intensity.ts';
export { isLift, isSteadyCardio } from './movements.ts';
export { buildWeekSchedule } from './schedule.ts';
export type { DayStatus, OfferedWorkout, ScheduledDay, UnplannedDay } from './schedule.ts';
export * from './schema.ts';
export { planExercise } from './targets.ts';
export type { Member } from './member.ts';
export { isPlanCurrent, planWeek, type WeekPlanInput } from './week-plan.ts';
