import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../../dev/fake-api/index.ts';
import { buildCannedAiPlan } from '../../support/canned-ai-plans.ts';
import { advanceTimers, pressButton, pressControl, renderApp } from '../support/app.tsx';
import { loadStoredPlans, THURSDAY_PROFILE } from './support.ts';

interface AiOptions {
  answer?: object;
  delayMs?: number;
}

async function renderWithAi(
  aiHelpConsent: boolean | null,
  { answer = buildCannedAiPlan(3), delayMs = 0 }: AiOptions = {},
) {
  const onAiRequest = jest.fn();
  const backend = createFakeBackend();
  backend.app.post('/ai/*', async (context) => {
    onAiRequest(context.req.path);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return context.req.raw.signal.aborted ? Response.error() : context.json(answer);
  });
  const phone = await renderApp('/', { backend, profile: { ...THURSDAY_PROFILE, aiHelpConsent } });
  await advanceTimers(100);
  return { ...phone, onAiRequest };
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
  const { services } = await renderWithAi(true, {
    answer: { type: 'checkIn', checkIns: ['tired'] },
  });
  await pressButton('Talk to the coach');

  await act(() => services.speechRecognizer.hearSpeech('hey coach the twins partied until dawn'));
  await advanceTimers(3000);

  expect(await screen.findByRole('checkbox', { name: 'Tired', checked: true })).toBeOnTheScreen();
});

test('the switch in Settings withdraws consent', async () => {
  const phone = await renderApp('/settings', { profile: { aiHelpConsent: true } });

  await fireEvent(await screen.findByLabelText('AI help'), 'valueChange', false);
  await advanceTimers(0);

  expect((await phone.openStoredSession()).store.getProfile()?.aiHelpConsent).toBe(false);
});
