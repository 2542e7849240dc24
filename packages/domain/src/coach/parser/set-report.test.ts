import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { voiceCommandSchema } from './command.ts';
import { parseVoiceCommand } from './parse-command.ts';

describe('a set report', () => {
  test.each([
    'log set 8 reps 60',
    'Log set: 8 reps, 60.',
    'log said ate reps sixty',
    'lock set eight wraps at 60',
    'log set eight sixty',
    'log 8 60',
    'log 60 8',
    '8x60',
    '60 × 8',
    '8 times 60',
    'eight by sixty',
    '8 @ 60',
    'sixty for eight',
    'sixty, eight reps',
    'log set 60 8 reps',
    'um, could you log eight reps at, uh, sixty for me please',
    'I just did 8 with 60',
    'that was eight at sixty',
    'that’s 8 reps at 60, felt good',
    'put me down for 8 at 60',
    'log a set of 8 at 60',
    'log one set of eight reps at sixty',
    'log set 2, 8 reps at 60',
    'second set done, 8 squats at 60',
    'weight 60 reps 8',
    'reps 8 weight 60',
    '8 reps at 60 on the bench press',
    '7 reps, no, 8 reps at 60',
    'log seven sorry eight reps at sixty',
    '8 reps at 50 no wait 60',
    '7 at 55, no, 8 at 60',
    'log 8 reps, not 10, at 60',
    'knocked out 8 reps of bicep curls at about 60',
    'Can you log 8 at 60?',
    '9 reps at 60, actually make that 8',
  ])('reads 8 reps at 60 from "%s"', (transcript) => {
    expect(parseVoiceCommand(transcript)).toStrictEqual({ type: 'logSet', reps: 8, weight: 60 });
  });

  test.each([
    ['sixty two and a half', 62.5],
    ['sixty-two point five', 62.5],
    ['sixty to and a half', 62.5],
    ['62 1/2', 62.5],
    ['62½', 62.5],
    ['62,5', 62.5],
    ['eleven point two five', 11.25],
    ['one thirty five', 135],
    ['1:35', 135],
    ['1 35', 135],
    ['two twenty-five', 225],
    ['three fifteen', 315],
    ['one oh five', 105],
    ['a hundred', 100],
    ['a hundred and two and a half', 102.5],
    ['one hundred twenty', 120],
    ['two hundred and forty five', 245],
  ])('reads the weight "%s" as %d', (words, weight) => {
    expect(parseVoiceCommand(`log five reps at ${words}`)).toEqual({
      type: 'logSet',
      reps: 5,
      weight,
    });
  });

  test.each([
    ['8 reps 60kg', { reps: 8, weight: 60, unit: 'kg' }],
    ['sixty kilos eight reps', { reps: 8, weight: 60, unit: 'kg' }],
    ['log five eighty kilograms', { reps: 5, weight: 80, unit: 'kg' }],
    ['20 kilo dumbbells for 12', { reps: 12, weight: 20, unit: 'kg' }],
    ['10 reps 22 kilos and a half each hand', { reps: 10, weight: 22.5, unit: 'kg' }],
    ['135 lbs x 5', { reps: 5, weight: 135, unit: 'lb' }],
    ['5 reps £135', { reps: 5, weight: 135, unit: 'lb' }],
    ['two twenty five pounds for a triple', { reps: 3, weight: 225, unit: 'lb' }],
    ['one thirty five for five', { reps: 5, weight: 135 }],
    ['log five one thirty five', { reps: 5, weight: 135 }],
    ['log set 8:50', { reps: 8, weight: 50 }],
    ['log set for reps at 100', { reps: 4, weight: 100 }],
    ['log to reps at 140', { reps: 2, weight: 140 }],
    ['won rep at 180', { reps: 1, weight: 180 }],
    ['15 at 8', { reps: 15, weight: 8 }],
    ['12 for 15', { reps: 15, weight: 12 }],
  ])('reads the reps and the weight from "%s"', (transcript, expected) => {
    expect(parseVoiceCommand(transcript)).toStrictEqual({ type: 'logSet', ...expected });
  });

  test.each([
    '8 reps 60 RPE 7',
    '8 reps at 60, R.P.E. of seven',
    'rpe 7 8 reps 60',
    '8 at 60 effort was about a 7',
    '8 reps 60 at 7 rpe',
    '8 reps at 60, 7/10',
    '8 at 60 felt like a seven out of ten',
    '60 for 8 at 7',
    '8 reps 60 rpe 9 sorry rpe 7',
  ])('reads RPE 7 from "%s"', (transcript) => {
    expect(parseVoiceCommand(transcript)).toEqual({ type: 'logSet', reps: 8, weight: 60, rpe: 7 });
  });

  test.each([
    ['log 12', { reps: 12 }],
    ['twelve reps', { reps: 12 }],
    ['I only got six', { reps: 6 }],
    ['I did twenty five push-ups', { reps: 25 }],
    ['10 reps each leg', { reps: 10 }],
    ['8 reps same weight', { reps: 8 }],
    ['12 reps bodyweight', { reps: 12, weight: 0 }],
    ['log set 60 kilos', { weight: 60, unit: 'kg' }],
    ['log it at 62.5', { weight: 62.5 }],
    ['log set rpe ate', { rpe: 8 }],
    ['held it for 45 seconds', { seconds: 45 }],
    ['log a minute and a half', { seconds: 90 }],
    ['log 2 minutes 15', { seconds: 135 }],
    ['set two done', {}],
  ])('omits the values that "%s" does not state', (transcript, expected) => {
    expect(parseVoiceCommand(transcript)).toStrictEqual({ type: 'logSet', ...expected });
  });
});

test.each([
  ['oops that was 9 reps', { reps: 9 }],
  ['Whoops, nine reps', { reps: 9 }],
  ['actually 9 reps', { reps: 9 }],
  ['no wait, it was 9', { reps: 9 }],
  ['make that 9 reps', { reps: 9 }],
  ['9 reps, not 8', { reps: 9 }],
  ['that was actually 9 at 65', { reps: 9, weight: 65 }],
  ['change the last set to 65 kilos', { weight: 65, unit: 'kg' }],
  ['sorry, I meant effort 9', { rpe: 9 }],
  ['actually 5.5 km', { meters: 5500 }],
])('reads "%s" as a correction', (transcript, expected) => {
  expect(parseVoiceCommand(transcript)).toStrictEqual({ type: 'correctSet', ...expected });
});

test.each([
  ['8 reps with 20 kilos of assistance', { reps: 8, assistance: 20, unit: 'kg' }],
  ['8 reps assisted by 20', { reps: 8, assistance: 20 }],
  ['8 assisted pull-ups at 20', { reps: 8, assistance: 20 }],
  ['8 reps -20', { reps: 8, assistance: 20 }],
  ['no assistance, 3 reps', { reps: 3, weight: 0 }],
  ['5 reps plus ten', { reps: 5, addedWeight: 10 }],
  ['5 reps with 25 pounds added', { reps: 5, addedWeight: 25, unit: 'lb' }],
  ['drop set, 8 reps at 40', { reps: 8, weight: 40, isDropSet: true }],
  ['log a drop set of 6', { reps: 6, isDropSet: true }],
  ['I ran 5k in 28 minutes', { seconds: 1680, meters: 5000 }],
  ['rowed 2,000 metres, effort 7', { rpe: 7, meters: 2000 }],
  ['log two and a half kilometres', { meters: 2500 }],
  ['walked a mile', { meters: 1609.344 }],
])('reads the kind of set from "%s"', (transcript, expected) => {
  expect(parseVoiceCommand(transcript)).toStrictEqual({ type: 'logSet', ...expected });
});

describe('text with numbers is unknown', () => {
  test.each([
    'log set 60',
    'log set 860',
    'log set 2',
    'log 3x8',
    'log 20 12',
    '10 reps x 3',
    '3 sets of 8 at 60',
    '60 at 8',
    '8 for 60',
    'log 8 60 70',
    'log 8,60',
    'log 8.60',
    '8-10 reps',
    '8 or 9 reps',
    'I got 8 out of 10',
    'log three eighty kilos',
    'log set sixty eight reps',
    'log for sixty kilos',
    '10 reps two twenty kilo dumbbells',
    '8 reps 20 kilos each side',
    '10 reps at 12 no 11',
    '60 kilos 8 reps plus 2',
    'eight',
  ])('when "%s" has several readings', (transcript) => {
    expect(parseVoiceCommand(transcript)).toEqual({ type: 'unknown' });
  });

  test.each([
    'log 8 reps at',
    'log set reps at 60',
    'log 8 reps sixty point',
    'log 8 reps at a hundred and',
    'log 8 reps sixty two and a',
    '8 reps at 60 no',
  ])('when "%s" is incomplete', (transcript) => {
    expect(parseVoiceCommand(transcript)).toEqual({ type: 'unknown' });
  });

  test.each(['860 reps', '8.5 reps', '8 reps 600 kg', '8 reps 60 rpe 11', '8 reps 60 rpe 7.5'])(
    'when "%s" is out of range',
    (transcript) => {
      expect(parseVoiceCommand(transcript)).toEqual({ type: 'unknown' });
    },
  );

  test.each([
    'don’t log 8 reps',
    'did I log 8 reps at 60',
    'was that 8 reps',
    'should I do 8 reps at 60',
    'can I do 10 reps',
    'I need to hit 10 reps',
    '10 reps?',
    'add 2 reps',
    'finished in 45 minutes',
    'last week I did 8 at 60',
    'he did 5 reps at 100',
    'next set 8 reps at 60',
    'two more reps',
    'add 5 kilos',
    'put 20 kilos on the bar',
    'set the weight 60',
    'set a timer for 2 minutes',
    'wait 30 seconds',
    'how far is 5 km',
    'I weigh 80 kilos',
    'I ate 20',
    'it’s 8:30',
  ])('when "%s" does not report a new set', (transcript) => {
    expect(parseVoiceCommand(transcript)).toEqual({ type: 'unknown' });
  });
});

test('returns labeled reps and weights unchanged in either order', async () => {
  const weights = fc.integer({ min: 1, max: 800 }).map((halfCount) => halfCount / 2);
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 100 }), weights, (reps, weight) => {
      const expected = { type: 'logSet', reps, weight, unit: 'kg' };
      expect(parseVoiceCommand(`log set ${reps} reps ${weight} kg`)).toEqual(expected);
      expect(parseVoiceCommand(`log set ${weight} kilos ${reps} reps`)).toEqual(expected);
    }),
  );
});

test('returns a valid command for any sequence of command words', async () => {
  const words = fc.constantFrom(
    ...'log set reps kg at for x rpe no point and a half minutes 0 1 8 60 2.5 . one sixty'.split(
      ' ',
    ),
  );
  await fc.assert(
    fc.property(fc.array(words), (sequence) => {
      const command = parseVoiceCommand(sequence.join(' '));
      expect(voiceCommandSchema.safeParse(command).error).toBeUndefined();
    }),
    { numRuns: 3000 },
  );
});
