import { act, fireEvent, screen } from '@testing-library/react-native';
import { toSocialUser } from '../../support/social.ts';
import { advanceTimers, createSignedInPhone } from '../support/app.tsx';

/** The query cache is persisted at most once a second. */
const CACHE_PERSIST_DELAY_MS = 3000;

/** `request` is the method and the path: `POST /duels`. */
type ResponseInterceptor = (request: string, response: Response) => Promise<Response>;

export async function createSocialPhone(options?: Parameters<typeof createSignedInPhone>[0]) {
  const phone = await createSignedInPhone(options);

  async function setOnline(isOnline: boolean) {
    await advanceTimers(CACHE_PERSIST_DELAY_MS);
    await act(() => phone.services.connectivity.setOnline(isOnline));
    await advanceTimers(CACHE_PERSIST_DELAY_MS);
  }

  const { fetch } = phone.services;
  let interceptResponse: ResponseInterceptor = async (_request, response) => response;
  phone.services.fetch = async (url, init) =>
    interceptResponse(`${init.method} ${url}`, await fetch(url, init));

  /** Runs `listener` between the server and the app, for the next request that matches `pattern`. */
  function onNextResponse(pattern: RegExp, listener: () => void) {
    let isPending = true;
    interceptResponse = async (request, response) => {
      if (isPending && pattern.test(request)) {
        isPending = false;
        listener();
      }
      return response;
    };
  }

  function dropNextResponse(pattern: RegExp) {
    onNextResponse(pattern, () => {
      throw new TypeError('Network request failed');
    });
  }

  /** Simulates a newer server, whose push-up responses have a test code that the app lacks. */
  function respondWithUnknownTest() {
    interceptResponse = async (_request, response) =>
      new Response((await response.text()).replaceAll('"pushUp"', '"sidePlank"'), {
        status: response.status,
      });
  }

  const user = toSocialUser(phone.user);
  return { ...phone, user, setOnline, onNextResponse, dropNextResponse, respondWithUnknownTest };
}

export async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await advanceTimers(0);
}
