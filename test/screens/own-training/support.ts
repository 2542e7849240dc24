import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers, pressButton, typeText } from '../support/app.tsx';

/** Searches the open picker for `name`, and selects it. */
export async function pickExercise(name: string) {
  await typeText('Search exercises', name);
  await pressButton(new RegExp(`^${name}`));
}

export async function addExercise(name: string) {
  await pressButton('Add an exercise');
  await pickExercise(name);
}

/** Types `values`, which are keyed by field label, into the open sheet and submits it. */
export async function submitTargets(values: Record<string, number>) {
  for (const [label, value] of Object.entries(values)) {
    // The screen below the sheet can have a field with the same label.
    await fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, String(value));
  }
  await pressButton('Done');
}

export async function setSwitch(name: string, value: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
  await advanceTimers(0);
}
