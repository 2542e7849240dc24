import { sortByKey } from '@fettle/domain/common';
import { act } from '@testing-library/react-native';
import { advanceTimers, type createSignedInPhone } from '../support/app.tsx';

type Phone = Pick<
  Awaited<ReturnType<typeof createSignedInPhone>>,
  'services' | 'openStoredSession'
>;

/** The coach acts within this time after the speech. */
const COMMAND_DELAY_MS = 1500;

export async function sayText({ services }: Phone, text: string) {
  await act(() => services.speechRecognizer.hearSpeech(text));
  await advanceTimers(COMMAND_DELAY_MS);
  await advanceTimers(0);
}

export async function sayCommands(phone: Phone, ...commands: string[]) {
  for (const command of commands) await sayText(phone, `Hey coach ${command}`);
}

export async function listSetLogs({ openStoredSession }: Phone) {
  const { store } = await openStoredSession();
  return sortByKey(await store.loadRecords('setLogs'), (set) => set.at);
}
