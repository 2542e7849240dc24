import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../../dev/fake-api/index.ts';
import { authenticateUser } from '../../../dev/fake-api/state.ts';
import { buildCannedAiPlan } from '../../support/canned-ai-plans.ts';
import { advanceTimers, pressButton, pressControl, renderApp } from '../support/app.tsx';
import { loadStoredPlans, THURSDAY_PROFILE } from './support.ts';

const UNKNOWN_WORDS = 'the twins partied until dawn';

interface AiOptions {
  answer?: object;
  delayMs?: number;
  path?: string;
}

async function renderWithAi(
  aiHelpConsent: boolean | null,
  { answer = buildCannedAiPlan(3), delayMs = 0, path = '/' }: AiOptions = {},
) {
  const onAiRequest = jest.fn();
  const backend = createFakeBackend();
  backend.app.post('/ai/*', async (context) => {
    const { profile } = authenticateUser(backend, context).syncLog.state;
    onAiRequest({ path: context.req.path, hasConsent: profile?.fields.aiHelpConsent });
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return context.req.raw.signal.aborted ? Response.error() : context.json(answer);
  });
  const phone = await renderApp(path, { backend, profile: { ...THURSDAY_PROFILE, aiHelpConsent } });
  await advanceTimers(100);
  return { ...phone, onAiRequest };
}

async function sayCommand({ services }: Awaited<ReturnType<typeof renderWithAi>>, words: string) {
  await act(() => services.speechRecognizer.hearSpeech(`hey coach ${words}`));
  await advanceTimers(3000);
}

test('with consent a new week gets an AI plan', async () => {
  await renderWithAi(true);

  expect(await screen.findByText('AI plan')).toBeOnTheScreen();
});

test('a restart does not request a second plan for the week', async () => {
  const phone = await renderWithAi(true);

  await phone.launchApp();
  await advanceTimers(2000);

  expect(phone.onAiRequest).toHaveBeenCalledTimes(1);
});

test.each([null, false])('nothing is sent when consent is %s', async (aiHelpConsent) => {
  const { onAiRequest } = await renderWithAi(aiHelpConsent);

  await pressButton('Regenerate plan');
  await advanceTimers(2000);

  expect(onAiRequest).not.toHaveBeenCalled();
});

test.each([
  ['an invalid', { answer: buildCannedAiPlan(1) }],
  ['a slow', { delayMs: 10_500 }],
])('%s answer leaves the rules plan', async (_description, options) => {
  const phone = await renderWithAi(true, options);

  await advanceTimers(11_000);

  expect(await loadStoredPlans(phone)).toMatchObject([{ source: 'rules' }]);
});

test('regenerating offline says that the plan is the standard one', async () => {
  const { services } = await renderWithAi(true);
  await act(() => services.connectivity.setOnline(false));

  await pressButton('Regenerate plan');

  expect(await screen.findByText(/so this is your standard plan/)).toBeOnTheScreen();
});

test('a check-in made during the request is kept in the AI plan', async () => {
  await renderWithAi(true, { delayMs: 5000 });
  await pressControl('checkbox', 'Tired');

  await advanceTimers(5000);
  await screen.findByText('AI plan');

  expect(screen.getByRole('checkbox', { name: 'Tired' })).toBeChecked();
});

test('accepting the notice requests an AI plan', async () => {
  await renderWithAi(null);
  await pressButton('Regenerate plan');

  await pressButton('Turn on AI help');

  expect(await screen.findByText('AI plan')).toBeOnTheScreen();
});

test('an unanswered notice does not return after a restart', async () => {
  const phone = await renderWithAi(null);
  await pressButton('Regenerate plan');
  await screen.findByText('Use AI help?');

  await phone.launchApp();
  await pressButton('Regenerate plan');

  expect(screen.queryByText('Use AI help?')).toBeNull();
});

test('with consent an unrecognised command is interpreted by AI help', async () => {
  const phone = await renderWithAi(true, {
    answer: { type: 'checkIn', checkIns: ['tired'] },
  });
  await pressButton('Talk to the coach');

  await sayCommand(phone, UNKNOWN_WORDS);

  expect(await screen.findByRole('checkbox', { name: 'Tired', checked: true })).toBeOnTheScreen();
});

test('a command just after consent is sent after the consent has synced', async () => {
  const phone = await renderWithAi(null, { answer: { type: 'next' } });
  await pressButton('Talk to the coach');
  await sayCommand(phone, UNKNOWN_WORDS);
  await advanceTimers(10_000);
  await pressButton('Turn on AI help');

  await sayCommand(phone, UNKNOWN_WORDS);

  expect(phone.onAiRequest.mock.calls).toEqual([[{ path: '/ai/command', hasConsent: true }]]);
});

test('a command that mentions health is not sent', async () => {
  const phone = await renderWithAi(true);
  await pressButton('Talk to the coach');

  await sayCommand(phone, 'my doctor changed my insulin');

  expect(phone.onAiRequest).not.toHaveBeenCalledWith(
    expect.objectContaining({ path: '/ai/command' }),
  );
});

test('accepting the coach’s notice offers a new plan', async () => {
  const phone = await renderWithAi(null);
  await pressButton('Talk to the coach');
  await sayCommand(phone, UNKNOWN_WORDS);

  await pressButton('Turn on AI help');

  expect(await screen.findByText('Get a new plan now?')).toBeOnTheScreen();
});

test('the offer after the switch in Settings stores an AI plan', async () => {
  const phone = await renderWithAi(false, { path: '/settings' });
  await fireEvent(await screen.findByLabelText('AI help'), 'valueChange', true);

  await pressButton('Get a new plan');
  await advanceTimers(100);

  expect(await loadStoredPlans(phone)).toMatchObject([{ source: 'ai' }]);
});

test('the switch in Settings withdraws consent', async () => {
  const phone = await renderApp('/settings', { profile: { aiHelpConsent: true } });

  await fireEvent(await screen.findByLabelText('AI help'), 'valueChange', false);
  await advanceTimers(0);

  expect((await phone.openStoredSession()).store.getProfile()?.aiHelpConsent).toBe(false);
});
