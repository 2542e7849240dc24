import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { FakeCameraSettings } from '../../../dev/fakes/camera/settings.ts';
import { listStoredResults } from '../assessment/support.ts';
import { changeAppState } from '../support/app-state.ts';
import { pressButton, renderApp } from '../support/app.tsx';
import { advanceSeconds, openCamera, performCameraTest } from '../support/camera.ts';

async function startTest(settings: Partial<FakeCameraSettings> = {}, testCode = 'pushUp') {
  const phone = await renderApp(`/tests/${testCode}`);
  phone.services.poseCamera.updateSettings(settings);
  await openCamera();
  return phone;
}

async function reviewPushUps(repetitionCount: number) {
  const phone = await renderApp('/tests/pushUp');
  await performCameraTest(phone.services, repetitionCount);
  async function readResults() {
    return (await phone.openStoredSession()).store.getRecords('assessmentResults');
  }
  return { ...phone, readResults };
}

function queryCameraImage() {
  return screen.queryByTestId('camera-image', { includeHiddenElements: true });
}

test('saves a camera count as verified', async () => {
  const { readResults } = await reviewPushUps(22);

  await pressButton('Save result');

  expect(await readResults()).toMatchObject([{ rawValue: 22, cameraVerified: true }]);
});

test('saves an edited count without the badge', async () => {
  const { readResults } = await reviewPushUps(22);

  await pressButton('One more');
  await pressButton('Save result');

  expect(await readResults()).toMatchObject([{ rawValue: 23, cameraVerified: false }]);
});

test.each([
  ['the back button', () => pressButton('Back')],
  ['a navigation', () => act(() => router.replace('/assess'))],
])('asks before %s discards a count', async (_cause, leaveScreen) => {
  await reviewPushUps(22);

  await leaveScreen();

  expect(screen.getByText('Discard this count?')).toBeOnTheScreen();
});

test('asks before a navigation discards a count whose save has failed', async () => {
  const { keyValueStore } = await reviewPushUps(22);
  keyValueStore.writeLimit = 0;
  await pressButton('Save result');

  await act(() => router.replace('/assess'));

  expect(screen.getByText('Discard this count?')).toBeOnTheScreen();
});

test('speaks the countdown and the result', async () => {
  const { services } = await startTest({ repetitionCount: 2 });

  await advanceSeconds(16);

  expect(services.speechSynthesizer.spokenTexts).toEqual([
    '3',
    '2',
    '1',
    'Go',
    'Finished. 2 reps.',
  ]);
});

test('announces the last ten seconds of a timed test', async () => {
  const { services } = await startTest({ playbackRate: 4 }, 'chairStand30s');

  await advanceSeconds(8);

  expect(services.speechSynthesizer.spokenTexts).toContain('Ten seconds left');
});

test('plays one tick for each repetition', async () => {
  const { services } = await reviewPushUps(3);

  expect(services.playedCues).toEqual(['start', 'tick', 'tick', 'tick', 'finish']);
});

test('ends a timed test while the user is still moving', async () => {
  await startTest({ repetitionCount: 100, playbackRate: 100 }, 'chairStand30s');

  await advanceSeconds(2);

  expect(screen.getByLabelText('23 reps')).toBeOnTheScreen();
});

test.each([
  ['absent', 'Step into view'],
  ['outOfFrame', 'Move back'],
  ['badPose', 'Get into a plank'],
] as const)('shows and speaks the prompt for a person who is %s', async (person, expectedTitle) => {
  const { services } = await startTest({ person });

  await advanceSeconds(4);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(services.speechSynthesizer.spokenTexts).toEqual([expect.stringContaining(expectedTitle)]);
});

test('warns when the user leaves the frame during a test', async () => {
  const { services } = await startTest({}, 'chairStand30s');
  await advanceSeconds(6);

  services.poseCamera.updateSettings({ person: 'absent' });
  await advanceSeconds(4);

  expect(screen.getByText('Get back into position')).toBeOnTheScreen();
});

test.each([
  ['failedCheck', 'This phone can’t track you reliably'],
  ['slow', 'The camera can’t keep up'],
] as const)('offers typed entry on a %s phone', async (phone, expectedTitle) => {
  await startTest({ phone });

  await advanceSeconds(5);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type my count instead' })).toBeOnTheScreen();
});

test('guides a woman to start on her knees', async () => {
  await renderApp('/tests/pushUp', { profile: { sex: 'female' } });

  await pressButton('Count with camera');

  expect(screen.getByText('Start on your knees')).toBeOnTheScreen();
});

test('offers a retry and no badge when a timed test is finished early', async () => {
  await startTest({}, 'chairStand30s');
  await advanceSeconds(9);

  await pressButton('Finish');

  expect(screen.getByText('The test ended early')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Camera verified')).not.toBeOnTheScreen();
});

test('keeps the count without a badge when the camera slows during a test', async () => {
  const phone = await startTest({ repetitionCount: 3 });
  await advanceSeconds(9);
  phone.services.poseCamera.updateSettings({ phone: 'slow' });
  await advanceSeconds(5);

  await pressButton('Save anyway');

  expect(await listStoredResults(phone)).toMatchObject([{ rawValue: 3, cameraVerified: false }]);
});

test('keeps the count when the app enters the background during a test', async () => {
  await startTest({ repetitionCount: 3 });
  await advanceSeconds(9);

  await changeAppState('background');

  expect(screen.getByLabelText('3 reps')).toBeOnTheScreen();
});

test('reopens the camera after an error', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { services } = await startTest({ phone: 'cameraInUse' });
  services.poseCamera.updateSettings({ phone: 'working' });

  await pressButton('Try again');
  await advanceSeconds(1);

  expect(queryCameraImage()).not.toBeNull();
});

test('links to the settings when the permission is denied', async () => {
  const { services } = await startTest({ phone: 'denied' });

  await pressButton('Open settings');

  expect(services.poseCamera.hasOpenedSettings).toBe(true);
});

test('opens the camera on return from granting the permission', async () => {
  const { services } = await startTest({ phone: 'denied' });
  services.poseCamera.updateSettings({ phone: 'working' });

  await changeAppState('active');
  await advanceSeconds(2);

  expect(queryCameraImage()).not.toBeNull();
});

test('keeps the screen awake while the camera runs', async () => {
  const { services } = await startTest();

  expect(services.wakeLocks.size).toBe(1);
});

test.each([
  ['the app enters the background', () => changeAppState('background')],
  ['another screen takes the focus', () => act(() => router.push('/body-scan'))],
])('stops the camera when %s', async (_event, hideScreen) => {
  const { services } = await startTest();

  await hideScreen();

  expect(queryCameraImage()).toBeNull();
  expect(services.wakeLocks.size).toBe(0);
});
