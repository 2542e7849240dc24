import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AFTER_FIRST_SET, buildCoachContext } from '../../../../test/support/coach.ts';
import type { CoachedWorkoutState } from './context.ts';
import { reduceCoach } from './machine.ts';
import { type CoachEvent, INITIAL_COACH_STATE } from './state.ts';

const IDLE = { type: 'idle' };
const SQUAT_CUE = { type: 'speaking', text: 'Back squat, set 1 of 3: 8 reps at 60 kg' };

/** Creates a coach that has finished its first cue. */
function createCoach(workout: Partial<CoachedWorkoutState> = {}) {
  let context = buildCoachContext(workout);
  const coach = {
    state: INITIAL_COACH_STATE,
    dispatch(event: CoachEvent) {
      coach.state = reduceCoach(coach.state, event, context);
    },
    setWorkout(nextWorkout: Partial<CoachedWorkoutState>) {
      context = buildCoachContext(nextWorkout);
      coach.dispatch({ type: 'contextChanged' });
    },
    sendResult(transcript: string, isFinal: boolean, recognitionId?: number) {
      coach.dispatch({
        type: 'resultReceived',
        recognitionId: recognitionId ?? coach.state.recognitionId,
        result: { transcript, isFinal },
      });
    },
    sendUtterance(transcript: string) {
      coach.sendResult(transcript, true);
      coach.dispatch({ type: 'activityTimedOut' });
    },
    logFirstSet() {
      coach.sendUtterance('Hey coach log set');
      coach.setWorkout(AFTER_FIRST_SET);
      coach.dispatch({ type: 'actionSucceeded' });
    },
  };
  coach.dispatch({ type: 'contextChanged' });
  coach.dispatch({ type: 'speechEnded' });
  return coach;
}

describe('the wake phrase', () => {
  test.each(['Hey coach next', 'hay, Coach! next', 'hey couch next', 'nice one hey coach next'])(
    'is recognized in "%s"',
    (transcript) => {
      const coach = createCoach();
      coach.sendUtterance(transcript);
      expect(coach.state.activity).toEqual(SQUAT_CUE);
    },
  );

  test.each(['log set 8 reps 60', 'I need a coach next', 'they coach next'])(
    'is required, so "%s" does not change the state',
    (transcript) => {
      const coach = createCoach();
      const initialState = coach.state;
      coach.sendResult(transcript, true);
      expect(coach.state).toBe(initialState);
    },
  );

  test('applies to a command that pauses split into several results', () => {
    const coach = createCoach();
    coach.sendResult('Hey coach', true);
    coach.sendResult('log set', true);
    coach.sendUtterance('6 reps 70');
    expect(coach.state.activity).toMatchObject({ action: { set: { reps: 6, kg: 70 } } });
  });

  test('expires when no command follows', () => {
    const coach = createCoach();
    coach.sendUtterance('Hey coach');
    coach.sendUtterance('log set');
    expect(coach.state.activity).toEqual(IDLE);
  });

  test('is replaced by a press of the microphone', () => {
    const coach = createCoach();
    coach.dispatch({ type: 'microphonePressed' });
    coach.sendUtterance('start');
    expect(coach.state.activity).toMatchObject({ action: { type: 'start' } });
  });
});

describe('recognition', () => {
  test('ignores the final result of a command that was handled as an interim result', () => {
    const coach = createCoach({ timerStatus: 'running' });
    const { recognitionId } = coach.state;
    coach.sendResult('Hey coach log set eight reps', false);
    coach.dispatch({ type: 'activityTimedOut' });
    coach.dispatch({ type: 'actionSucceeded' });
    coach.sendResult('Hey coach, log set 8 reps.', true, recognitionId);
    expect(coach.state.activity).toEqual(IDLE);
  });

  test.each([
    [['Hey coach log set 50 kilos', '6', '6 reps'], 'logSet', { reps: 6, kg: 50 }],
    [['Hey coach', 'log set 50 kilos', '6 reps'], 'logSet', { reps: 6, kg: 50 }],
    [['Hey coach actually', '9 reps'], 'correctSet', { reps: 9 }],
  ])('joins the interim results %j, which restart after a pause', (transcripts, type, set) => {
    const coach = createCoach(AFTER_FIRST_SET);
    for (const transcript of transcripts) coach.sendResult(transcript, false);
    coach.dispatch({ type: 'activityTimedOut' });
    expect(coach.state.activity).toMatchObject({ action: { type, set } });
  });

  test('replaces an interim result with its revision', () => {
    const coach = createCoach();
    coach.sendResult('Hey coach', true);
    coach.sendResult('6 reps', false);
    coach.sendUtterance('16 reps at 50');
    expect(coach.state.activity).toMatchObject({ action: { set: { reps: 16, kg: 50 } } });
  });

  test('discards a command that an interruption truncated', () => {
    const coach = createCoach();
    coach.sendResult('Hey coach log set 8', false);
    coach.dispatch({ type: 'recognitionEnded', recognitionId: coach.state.recognitionId });
    expect(coach.state.activity).toEqual(IDLE);
  });

  test('discards speech that continues for over 200 characters', () => {
    const coach = createCoach();
    coach.sendResult(`Hey coach ${'la '.repeat(70)}`, false);
    expect(coach.state.activity).toEqual(IDLE);
  });
});

describe('an unknown command', () => {
  test('passes only the text after the wake phrase to AI help', () => {
    const coach = createCoach();
    coach.sendUtterance('my locker code is 1234 hey coach crack on');
    expect(coach.state.activity).toEqual({ type: 'resolving', transcript: 'crack on' });
  });

  test('gets the fallback phrase, without AI help, after a tap', () => {
    const coach = createCoach();
    coach.dispatch({ type: 'microphonePressed' });
    coach.sendUtterance('my locker code is 1234');
    expect(coach.state.activity).toEqual({
      type: 'speaking',
      text: 'Sorry, try: next, log set, start',
    });
  });

  test('is not passed to AI help when a revision removes the wake phrase', () => {
    const coach = createCoach();
    coach.sendResult('hey coach', false);
    coach.sendUtterance('they coach the juniors');
    expect(coach.state.activity).toEqual(IDLE);
  });

  test('is dropped when a set is logged by touch before AI help answers', () => {
    const coach = createCoach();
    coach.sendUtterance('Hey coach chalk that up');
    coach.setWorkout(AFTER_FIRST_SET);
    coach.dispatch({ type: 'commandResolved', command: { type: 'logSet' } });
    expect(coach.state.activity).toEqual(IDLE);
  });
});

describe('speech', () => {
  test('announces the next set when a rest ends', () => {
    const coach = createCoach({ isResting: true });
    coach.setWorkout({ isResting: false });
    expect(coach.state.activity).toEqual(SQUAT_CUE);
  });

  test('does not interrupt a command with a cue', () => {
    const coach = createCoach({ isResting: true });
    coach.sendResult('Hey coach log', false);
    coach.setWorkout({ isResting: false });
    expect(coach.state.activity.type).toBe('hearing');
  });

  test('stops when the set timer starts', () => {
    const coach = createCoach();
    coach.sendUtterance('Hey coach undo');
    coach.setWorkout({ timerStatus: 'running' });
    expect(coach.state.activity).toEqual(IDLE);
  });

  test('never starts while the set timer runs', async () => {
    const steps = fc.constantFrom<string | CoachEvent>(
      'next',
      'start',
      'log set',
      'tired',
      'finish',
      'sing',
      { type: 'actionSucceeded' },
      { type: 'actionFailed', message: 'Not saved' },
      { type: 'commandResolved', command: { type: 'unknown' } },
    );
    await fc.assert(
      fc.property(fc.array(steps), (sequence) => {
        const coach = createCoach({ timerStatus: 'running' });
        for (const step of sequence) {
          if (typeof step === 'string') coach.sendUtterance(`Hey coach ${step}`);
          else coach.dispatch(step);
          expect(coach.state.activity.type).not.toBe('speaking');
        }
      }),
    );
  });

  test('resumes when a countdown ends', () => {
    const coach = createCoach({ timerStatus: 'running' });
    coach.setWorkout({ timerStatus: 'ended' });
    expect(coach.state.activity).toEqual({ type: 'speaking', text: 'Time’s up. Say log set' });
  });

  test('resumes with the read-back when a timed set is logged', () => {
    const coach = createCoach({ timerStatus: 'running' });
    coach.logFirstSet();
    expect(coach.state.activity).toEqual({ type: 'speaking', text: 'Logged 8 reps at 60 kg' });
  });
});

describe('the caption', () => {
  test('offers Undo after a set is logged by voice', () => {
    const coach = createCoach();
    coach.logFirstSet();
    coach.dispatch({ type: 'undoPressed' });
    expect(coach.state.activity).toMatchObject({ action: { type: 'undo' } });
  });

  test('is removed when another set is logged by touch', () => {
    const coach = createCoach();
    coach.logFirstSet();
    coach.setWorkout({ lastAction: { id: 'second', action: 'logSet' } });
    expect(coach.state.caption).toBeNull();
  });
});

describe('finishing with sets left', () => {
  test('takes a second command', () => {
    const coach = createCoach(AFTER_FIRST_SET);
    coach.sendUtterance('Hey coach finish');
    coach.dispatch({ type: 'speechEnded' });
    expect(coach.state.activity).toEqual(IDLE);

    coach.sendUtterance('Hey coach finish');
    expect(coach.state.activity).toMatchObject({ action: { type: 'finish' } });
  });

  test('asks again after the prompt has expired', () => {
    const coach = createCoach(AFTER_FIRST_SET);
    coach.sendUtterance('Hey coach finish');
    coach.dispatch({ type: 'speechEnded' });
    coach.dispatch({ type: 'captionExpired' });
    coach.sendUtterance('Hey coach finish');
    expect(coach.state.activity.type).toBe('speaking');
  });
});

describe('"undo" after a command that changed nothing', () => {
  function createCoachAfterUndo() {
    const coach = createCoach(AFTER_FIRST_SET);
    coach.sendUtterance('Hey coach I’m freezing');
    coach.dispatch({ type: 'commandResolved', command: { type: 'unknown' } });
    coach.dispatch({ type: 'speechEnded' });
    coach.sendUtterance('Hey coach undo');
    return coach;
  }

  test('does not remove the last set', () => {
    expect(createCoachAfterUndo().state.activity).toEqual({
      type: 'speaking',
      text: 'That changed nothing. Say undo again to go further back',
    });
  });

  test('applies when it is repeated', () => {
    const coach = createCoachAfterUndo();
    coach.dispatch({ type: 'speechEnded' });
    coach.sendUtterance('Hey coach undo');
    expect(coach.state.activity).toMatchObject({ action: { type: 'undo' } });
  });
});
