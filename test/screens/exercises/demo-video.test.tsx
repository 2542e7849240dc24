// This import is first because the mock factory below runs while the others load.
import { expect, jest, test } from '@jest/globals';
import { DemoVideo } from '@fettle/mobile/components/media/DemoVideo.tsx';
import { AppProviders } from '@fettle/mobile/providers/AppProviders.tsx';
import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createPhone, pressButton } from '../support/app.tsx';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

async function renderVideo({ clipCode = 'pushUp', prefersReducedMotion = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(prefersReducedMotion);
  jest.mocked(AppState.addEventListener).mockClear();
  const { services } = createPhone();
  await renderRouter(
    {
      _layout: () => <Stack />,
      index: () => <DemoVideo clipCode={clipCode} label="Push-up" />,
      other: () => null,
    },
    { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
  );
}

function findPlayer() {
  return screen.queryByTestId('video', { includeHiddenElements: true })?.props.player;
}

function emitForegroundEvent() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(() => calls.forEach(([, listener]) => listener('active')));
}

test('the video plays in a loop', async () => {
  await renderVideo();

  expect(findPlayer()).toMatchObject({ playing: true, loop: true });
});

test('the video does not interrupt other audio', async () => {
  await renderVideo();

  expect(findPlayer()).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
});

test('the pause button pauses the video', async () => {
  await renderVideo();

  await pressButton('Pause video: Push-up');

  expect(findPlayer().playing).toBe(false);
});

test('with reduced motion, the video starts paused', async () => {
  await renderVideo({ prefersReducedMotion: true });

  expect(findPlayer().playing).toBe(false);
});

test('with reduced motion, the play button starts the video', async () => {
  await renderVideo({ prefersReducedMotion: true });

  await pressButton('Play video: Push-up');

  expect(findPlayer().playing).toBe(true);
});

test('a video that the system paused resumes in the foreground', async () => {
  await renderVideo();
  findPlayer().pause();

  await emitForegroundEvent();

  expect(findPlayer().playing).toBe(true);
});

test('the player is released while another screen covers it', async () => {
  await renderVideo();

  await act(() => router.push('/other'));

  expect(findPlayer()).toBeUndefined();
});

test('a code without a clip shows a placeholder', async () => {
  await renderVideo({ clipCode: 'unknownCode' });

  expect(screen.getByText('No video yet')).toBeOnTheScreen();
});
