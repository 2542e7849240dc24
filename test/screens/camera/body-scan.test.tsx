import type { BodyScan } from '@fettle/domain/body-scan';
import type { Profile } from '@fettle/domain/profile';
import { createUpsert } from '@fettle/domain/sync';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import type { FakeCameraSettings } from '../../../dev/fakes/camera/settings.ts';
import { buildBodyScan } from '../../support/records/body-scan.ts';
import { pressButton, pressControl, renderApp } from '../support/app.tsx';
import { advanceSeconds } from '../support/camera.ts';

/** The self-timer and the fake camera's capture time. */
const PHOTO_SECONDS = 11;
const EARLIER_SCAN = buildBodyScan({ waistCm: 86.5, hipCm: 101, at: '2026-12-20T12:00:00.000Z' });

async function startScan(settings: Partial<FakeCameraSettings> = {}, profile?: Partial<Profile>) {
  const phone = await renderApp('/body-scan', { profile });
  phone.services.poseCamera.updateSettings(settings);
  await pressButton('New scan');
  await pressButton('Start self-timer');
  await advanceSeconds(1);
  return phone;
}

function renderHistory(scans: BodyScan[], profile?: Partial<Profile>) {
  const changes = scans.map((scan) => createUpsert('bodyScans', scan));
  return renderApp('/body-scan', { profile, changes });
}

test('speaks each step of a scan', async () => {
  const { services } = await startScan();

  await advanceSeconds(2 * PHOTO_SECONDS + 1);

  expect(services.speechSynthesizer.spokenTexts).toEqual([
    'Face the phone. Arms away from your sides.',
    'Turn sideways. Arms forward, hands at eye level.',
    'Scan complete.',
  ]);
});

test('adds a saved scan to the history', async () => {
  await startScan();
  await advanceSeconds(2 * PHOTO_SECONDS);

  await pressButton('Save scan');

  expect(await screen.findByRole('button', { name: 'Delete scan: Today' })).toBeOnTheScreen();
});

test('keeps the estimates on screen when saving fails', async () => {
  const { keyValueStore } = await startScan();
  await advanceSeconds(2 * PHOTO_SECONDS);
  keyValueStore.writeLimit = 0;

  await pressButton('Save scan');

  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByText('Your estimates')).toBeOnTheScreen();
});

test('names the problem with a bad pose', async () => {
  await startScan({ person: 'badPose' });

  await advanceSeconds(PHOTO_SECONDS);

  expect(screen.getByText('Arms further out')).toBeOnTheScreen();
});

test('retakes a refused photo without a tap', async () => {
  const { services } = await startScan({ person: 'badPose' });
  await advanceSeconds(PHOTO_SECONDS);

  services.poseCamera.updateSettings({ person: 'inPosition' });
  await advanceSeconds(PHOTO_SECONDS);

  expect(screen.getByText('Turn sideways')).toBeOnTheScreen();
});

test('pauses after three refused photos', async () => {
  await startScan({ person: 'absent' });

  await advanceSeconds(3 * PHOTO_SECONDS);

  expect(screen.getByRole('button', { name: 'Retake photo' })).toBeOnTheScreen();
});

test('ignores a photo that is measured after the user has left the camera', async () => {
  await startScan();
  await advanceSeconds(2 * PHOTO_SECONDS - 0.5);

  await pressButton('Back');
  await advanceSeconds(2);

  expect(screen.getByRole('button', { name: 'Start self-timer' })).toBeOnTheScreen();
});

test('gives no numbers when the photos contradict the height and weight', async () => {
  await startScan({}, { heightCm: 230, weightKg: 30 });

  await advanceSeconds(2 * PHOTO_SECONDS);

  expect(screen.getByText('Those numbers don’t add up')).toBeOnTheScreen();
});

test('links to the settings when the permission is denied', async () => {
  await startScan({ phone: 'denied' });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('offers no scan during pregnancy, and says why', async () => {
  await renderApp('/body-scan/new', { profile: { screeningFlags: ['pregnancy'] } });

  expect(await screen.findByText('Scans are paused during pregnancy')).toBeOnTheScreen();
});

test('shows the change since the previous scan', async () => {
  await renderHistory([buildBodyScan({ waistCm: 84 }), EARLIER_SCAN]);

  expect(screen.getByText('−2.5')).toBeOnTheScreen();
});

test('shows girths in inches for imperial units', async () => {
  await renderHistory([buildBodyScan({ waistCm: 86.36 })], { units: 'imperial' });

  expect(screen.getAllByText('34.0 in')).toHaveLength(2);
});

test('charts the selected measurement', async () => {
  await renderHistory([buildBodyScan({ hipCm: 99 }), EARLIER_SCAN]);

  await pressControl('radio', 'Hips');

  expect(screen.getByLabelText(/^Hips over time.*101.*99/)).toBeOnTheScreen();
});

test('takes the waist into the body composition test', async () => {
  await renderHistory([buildBodyScan({ waistCm: 84.27 })]);

  await pressButton(/Score this waist/);

  expect(await screen.findByDisplayValue('84.3')).toBeOnTheScreen();
});

test('deletes a scan after confirmation', async () => {
  const { openStoredSession } = await renderHistory([EARLIER_SCAN]);

  await pressButton(/Delete scan/);
  await pressButton('Delete');

  expect((await openStoredSession()).store.getRecords('bodyScans')).toEqual([]);
});
