import {
  getLeadInSeconds,
  readTestTimer,
  type TimerPhase,
  type TimerReading,
} from '@fettle/domain/assessment';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../providers/services-context.ts';
import { useToasts } from '../../providers/toast-context.ts';
import { useCurrentTimeMs } from '../useClock.ts';

const REFRESH_INTERVAL_MS = 100;
const LEAD_IN_TICK_COUNT = 3;
const NOTIFICATION_ID = 'test-timer';

interface TimerPhaseController {
  reading: TimerReading;
  /** Ends the phase at the current time. */
  finishPhase: () => void;
}

/** Schedules a notification for the end of `phase`, since a locked phone plays no cue. */
function useEndNotification(phase: TimerPhase, startTimeMs: number): void {
  const { notifications } = useServices();
  const { showError } = useToasts();
  useEffect(() => {
    if (!phase.hasEndNotification) return undefined;
    const totalMs = (getLeadInSeconds(phase) + phase.durationSeconds) * 1000;
    const scheduling = notifications
      .scheduleNotification({
        id: NOTIFICATION_ID,
        title: 'Time’s up',
        body: 'Stop here and enter your result.',
        deliveryTime: new Date(startTimeMs + totalMs),
      })
      .catch(showError);
    return () => {
      scheduling.then(() => notifications.cancelNotification(NOTIFICATION_ID)).catch(showError);
    };
  }, [notifications, phase, startTimeMs, showError]);
}

/** Runs `phase` from the time of mounting, with sound and haptic cues. */
export function useTimerPhase(
  phase: TimerPhase,
  onFinish: (elapsedSeconds: number) => void,
): TimerPhaseController {
  const { clock, playCue } = useServices();
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  const [startTimeMs] = useState(currentTimeMs);
  const reading = readTestTimer(phase, currentTimeMs - startTimeMs);
  const { stage, remainingSeconds } = reading;
  useEndNotification(phase, startTimeMs);

  function finishPhase(): void {
    const timeMs = clock.getCurrentTime().getTime() - startTimeMs;
    playCue('finish');
    onFinish(readTestTimer(phase, timeMs).elapsedSeconds);
  }
  const handleTimeout = useEffectEvent(finishPhase);

  useEffect(() => {
    if (stage === 'leadIn' && remainingSeconds <= LEAD_IN_TICK_COUNT) playCue('tick');
  }, [stage, remainingSeconds, playCue]);

  useEffect(() => {
    if (stage === 'running') playCue('start');
    if (stage === 'finished') handleTimeout();
  }, [stage, playCue]);

  return { reading, finishPhase };
}
