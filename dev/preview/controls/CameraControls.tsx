import type { ReactNode } from 'react';
import type { FakeCameraSettings } from '../../fakes/camera/settings.ts';
import type { FakeServices } from '../../fakes/services.ts';
import { OptionSelect } from './OptionSelect.tsx';

const PHONE_LABELS: Record<FakeCameraSettings['phone'], string> = {
  working: 'Working',
  denied: 'Permission denied',
  failedCheck: 'Fails the accuracy check',
  slow: '3 frames a second',
  cameraInUse: 'Camera in use',
};

const PERSON_LABELS: Record<FakeCameraSettings['person'], string> = {
  inPosition: 'In position',
  outOfFrame: 'Out of frame',
  badPose: 'Bad pose',
  absent: 'Absent',
};

export function CameraControls({ services }: { services: FakeServices }): ReactNode {
  const { poseCamera } = services;
  return (
    <fieldset>
      <legend>Camera</legend>
      <OptionSelect
        label="Phone"
        optionLabels={PHONE_LABELS}
        onChange={(phone) => poseCamera.updateSettings({ phone })}
      />
      <OptionSelect
        label="Person"
        optionLabels={PERSON_LABELS}
        onChange={(person) => poseCamera.updateSettings({ person })}
      />
      <OptionSelect
        label="Speed"
        optionLabels={{ '1': 'Real time', '5': '5 times faster' }}
        onChange={(rate) => poseCamera.updateSettings({ playbackRate: Number(rate) })}
      />
      <label>
        Reps{' '}
        <input
          type="number"
          min={0}
          defaultValue={poseCamera.settings.repetitionCount}
          onChange={(event) =>
            poseCamera.updateSettings({ repetitionCount: Number(event.target.value) })
          }
        />
      </label>
    </fieldset>
  );
}
