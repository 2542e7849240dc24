import { describe, expect, test } from 'vitest';
import {
  AFTER_FIRST_SET,
  buildCoachContext,
  buildCoachedSet,
  SQUAT_SET,
} from '../../../../test/support/coach.ts';
import type { CoachContext } from './context.ts';
import { parseVoiceCommand } from './parser/parse-command.ts';
import { respondToCommand } from './responses.ts';

const PLANK_SET = buildCoachedSet('sidePlank', { reps: 60, kg: 0 });
const STRETCH_SET = buildCoachedSet('calfStretch', { reps: 30, kg: 0 });
const PULL_UP_SET = buildCoachedSet('pullUp', { reps: 5, kg: 0 });
const ASSISTED_SET = buildCoachedSet('pullUp', { reps: 8, kg: 0, assistanceKg: 30 });
const RUN_SET = buildCoachedSet('easyRun', { reps: 1200, kg: 0 });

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
    expect(respondTo(transcript).action).toMatchObject({ type: 'logSet', set });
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
    expect(respondTo('log 45 seconds', buildCoachContext({ currentSet: PLANK_SET }))).toMatchObject(
      {
        reply: 'Logged 45 seconds',
        action: { type: 'logSet', set: { reps: 45, kg: 0, rpe: null } },
      },
    );
  });

  test.each(['forty eight reps', 'eight reps four sixty', 'log 45 seconds'])(
    'rejects "%s" for a squat with a target of 8 × 60 kg',
    (transcript) => {
      expect(respondTo(transcript)).toEqual({ reply: expect.stringMatching(/^Not logged/) });
    },
  );

  test.each([
    '10 reps',
    'log set at 60',
    '30 seconds at 60',
    'log 2 km',
    'log 20 kilos assistance',
  ])('rejects "%s" for a stretch', (transcript) => {
    expect(respondTo(transcript, buildCoachContext({ currentSet: STRETCH_SET }))).toEqual({
      reply: expect.stringMatching(/^Not logged/),
    });
  });

  test.each([null, Number.NaN, 201])('rejects a set whose reps field holds %s', (reps) => {
    const currentSet = buildCoachedSet('backSquat', SQUAT_SET.target, { reps });

    expect(respondTo('log set', buildCoachContext({ currentSet }))).toEqual({
      reply: 'Not logged. Check the numbers on screen',
    });
  });

  test.each([
    ['5 reps at 10', 'Logged 5 reps with 10 kg added', PULL_UP_SET],
    ['8 reps, 20 assistance', 'Logged 8 reps with 20 kg of assistance', PULL_UP_SET],
    ['log set', 'Logged 8 reps with 30 kg of assistance', ASSISTED_SET],
    ['8 reps at 25', 'Logged 8 reps with 25 kg of assistance', ASSISTED_SET],
    ['2 reps unassisted', 'Logged 2 reps', ASSISTED_SET],
    ['2 reps plus 5', 'Logged 2 reps with 5 kg added', ASSISTED_SET],
    ['log 3 km', 'Logged 3 km in 20 minutes', RUN_SET],
    ['8 reps plus 5 kilos', 'Not logged. Back squat needs the whole load', SQUAT_SET],
  ])('answers "%s" with "%s"', (transcript, reply, currentSet) => {
    expect(respondTo(transcript, buildCoachContext({ currentSet })).reply).toBe(reply);
  });
});

test.each([
  ['oops that was 9 reps', 'correctSet', { reps: 9, kg: 65 }],
  ['actually 9 reps', 'correctSet', { reps: 9, kg: 65 }],
  ['effort 8', 'correctSet', { reps: 7, kg: 65, rpe: 8 }],
  ['drop set 6 reps', 'logDropSet', { reps: 6, kg: 52.5 }],
])('"%s" after 7 reps at 65 kg gives %s with %j', (transcript, type, set) => {
  expect(respondTo(transcript, buildCoachContext(AFTER_FIRST_SET)).action).toMatchObject({
    type,
    set,
  });
});

test.each([
  ['off', 'correctSet'],
  ['running', 'logSet'],
] as const)(
  '"effort 8" within a superset round, with the timer %s, gives %s',
  (timerStatus, type) => {
    const context = buildCoachContext({
      ...AFTER_FIRST_SET,
      isResting: false,
      isMidRound: true,
      timerStatus,
    });

    expect(respondTo('effort 8', context).action).toMatchObject({ type });
  },
);

test('"I’m done" does not confirm the finish prompt', () => {
  expect(
    respondToCommand({ type: 'done' }, buildCoachContext(AFTER_FIRST_SET), true).action,
  ).toBeUndefined();
});

test('"finish" never ends the workout during a set', () => {
  const context = buildCoachContext({ ...AFTER_FIRST_SET, timerStatus: 'running' });

  expect(respondToCommand({ type: 'finish' }, context, true).action).toBeUndefined();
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
  ['start', { timerStatus: 'running' as const }, 'The set timer is already running'],
  ['I’m tired', { intensity: 'low' as const }, 'Today’s session is already at its lightest'],
  ['actually 9 reps', {}, 'There’s no set to correct yet'],
  ['drop set 8 reps', {}, 'Not logged. A drop set follows a set with a load'],
  ['other side', {}, 'Back squat has no other side'],
  [
    'log set',
    { ...AFTER_FIRST_SET, currentSet: null },
    'That’s every set. Say finish to save your workout',
  ],
  ['tired', { appliedCheckIns: ['tired'] as const }, 'Today’s session already allows for that'],
])('explains why "%s" does not apply', (transcript, workout, reply) => {
  expect(respondTo(transcript, buildCoachContext(workout))).toEqual({ reply });
});

test('finishes without confirmation when no set remains', () => {
  const context = buildCoachContext({ ...AFTER_FIRST_SET, currentSet: null });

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
    session: {
      status: 'suggested',
      summary: 'Full body A',
      appliedCheckIns: [],
      intensity: 'high',
    },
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
