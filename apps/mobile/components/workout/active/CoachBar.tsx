import { useStore } from '@tanstack/react-form';
import type { ActiveWorkout } from '../../../hooks/workout/useActiveWorkout.ts';
import { useCoachedWorkout } from '../../../hooks/workout/useCoachedWorkout.ts';
import { WorkoutCoach } from '../../coach/WorkoutCoach.tsx';
import { withForm } from '../../form/index.ts';
import { EMPTY_SET_FORM } from '../sets/set-form.ts';

/** Connects the voice coach to `workout` and to the form of its current set. */
export const CoachBar = withForm({
  defaultValues: EMPTY_SET_FORM,
  props: {} as { workout: ActiveWorkout },
  render: function Coach({ form, workout }) {
    const formValues = useStore(form.store, ({ values }) => values);
    const { state, performAction } = useCoachedWorkout(workout, formValues);
    return <WorkoutCoach workout={state} onAction={performAction} />;
  },
});
