import { describe, expect, test } from 'vitest';
import { buildCoachContext, SQUAT_SET } from '../../../../test/support/coach.ts';
import type { CoachContext, CoachedSet } from './context.ts';
import { parseVoiceCommand } from './parser/parse-command.ts';
import { respondToCommand } from './responses.ts';

const PLANK_SET: CoachedSet = {
  ...SQUAT_SET,
  exercise: { name: 'Side plank', measure: 'seconds', loadType: 'none', isPerSide: true },
  targetReps: 60,
  targetKg: 0,
};

function respondTo(transcript: string, context = buildCoachContext()) {
  return respondToCommand(parseVoiceCommand(transcript), context, false);
}

describe('logging a set', () => {
  test.each([
    ['log set', { reps: 8, kg: 60, rpe: null }],
    ['log 6 reps', { reps: 6, kg: 60, rpe: null }],
    ['log 65 kilos', { reps: 8, kg: 65, rpe: null }],
    ['log set rpe 9', { reps: 8, kg: 60, rpe: 9 }],
  ])('completes "%s" from the targets', (transcript, set) => {
    expect(respondTo(transcript).action).toEqual({ type: 'logSet', set });
  });

  test('reads back what it logs', () => {
    expect(respondTo('1 rep 62.5 rpe 7').reply).toBe('Logged 1 rep at 62.5 kg, effort 7');
  });

  test('reads a weight without a unit in the display unit', () => {
    const { action } = respondTo('5 reps 100', { ...buildCoachContext(), unitSystem: 'imperial' });

    expect(action).toMatchObject({ set: { kg: 45.359237 } });
  });

  test('prefers a spoken unit to the display unit', () => {
    expect(respondTo('5 reps 100 pounds').action).toMatchObject({ set: { kg: 45.359237 } });
  });

  test('logs the seconds of a timed exercise', () => {
    expect(respondTo('log 45 seconds', buildCoachContext({ currentSet: PLANK_SET }))).toEqual({
      reply: 'Logged 45 seconds',
      action: { type: 'logSet', set: { reps: 45, kg: 0, rpe: null } },
    });
  });

  test.each(['forty eight reps', 'eight reps four sixty', 'log 45 seconds'])(
    'refuses "%s" for a squat with a target of 8 × 60 kg',
    (transcript) => {
      expect(respondTo(transcript)).toEqual({ reply: expect.stringMatching(/^Not logged/) });
    },
  );

  test('refuses an RPE alone during a rest', () => {
    expect(respondTo('rpe 8', buildCoachContext({ isResting: true })).action).toBeUndefined();
  });
});

test('describes a timed set for each side', () => {
  expect(respondTo('next', buildCoachContext({ currentSet: PLANK_SET })).reply).toBe(
    'Side plank, set 1 of 3: 1 minute each side',
  );
});

test.each([
  ['undo', {}, 'There’s nothing to undo'],
  ['skip rest', {}, 'There’s no rest to skip'],
  ['finish', {}, 'Nothing is logged yet. Tap Finish to leave'],
  ['start', { isSetTimerRunning: true }, 'The set timer is already running'],
  ['log set', { currentSet: null }, 'That’s every set. Say finish to save your workout'],
  ['tired', { appliedCheckIns: ['tired'] as const }, 'Today’s session already allows for that'],
])('explains why "%s" does not apply in %o', (transcript, workout, reply) => {
  expect(respondTo(transcript, buildCoachContext(workout))).toEqual({ reply });
});

test('finishes without confirmation when no set remains', () => {
  const context = buildCoachContext({ currentSet: null, loggedSetCount: 3 });

  expect(respondTo('finish', context).action).toEqual({ type: 'finish' });
});

test('applies only the new check-ins of a sentence', () => {
  const context = buildCoachContext({ appliedCheckIns: ['tired'] });

  expect(respondTo('tired, sore legs and at home', context)).toEqual({
    reply: 'Got it. We’ll rest your legs and use what you have at home',
    action: { type: 'checkIn', checkIns: ['soreLegs', 'atHome'] },
  });
});

describe('before a workout', () => {
  const context: CoachContext = {
    ...buildCoachContext(),
    session: { status: 'suggested', summary: 'Full body A', appliedCheckIns: [] },
  };

  test('starts the suggested session', () => {
    expect(respondTo('start', context).action).toEqual({ type: 'start' });
  });

  test('answers "next" with the summary', () => {
    expect(respondTo('next', context)).toEqual({ reply: 'Full body A' });
  });

  test('logs no set', () => {
    expect(respondTo('log set', context)).toEqual({ reply: 'Say start to begin your workout' });
  });
});
