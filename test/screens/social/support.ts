import { act, fireEvent, screen } from '@testing-library/react-native';
import { toSocialUser } from '../../support/social.ts';
import { advanceTimers, createSignedInPhone } from '../support/app.tsx';

/** The query cache is persisted at most once a second. */
const CACHE_PERSIST_DELAY_MS = 3000;

export async function createSocialPhone(options?: Parameters<typeof createSignedInPhone>[0]) {
  const phone = await createSignedInPhone(options);

  async function setOnline(isOnline: boolean) {
    await advanceTimers(CACHE_PERSIST_DELAY_MS);
    await act(() => phone.services.connectivity.setOnline(isOnline));
    await advanceTimers(CACHE_PERSIST_DELAY_MS);
  }

  return { ...phone, user: toSocialUser(phone.user), setOnline };
}

export async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await advanceTimers(0);
}
