import { isDeepStrictEqual } from 'node:util';
import { parseVoiceCommand } from '@fettle/domain';
import { expect, test } from 'vitest';
import utterances from './utterances.table.json' with { type: 'json' };

// The utterances are model-labelled, and were written without sight of the parser.

test('at least 95% of the utterances parse to their label', () => {
  const matches = utterances.filter(({ transcript, expected }) =>
    isDeepStrictEqual(parseVoiceCommand(transcript), expected),
  );

  expect(matches.length / utterances.length).toBeGreaterThanOrEqual(0.95);
});

test('every utterance that logs a set has the labelled numbers', () => {
  const logging = utterances.filter(
    ({ transcript }) => parseVoiceCommand(transcript).type === 'logSet',
  );

  expect(logging.map(({ transcript }) => parseVoiceCommand(transcript))).toMatchObject(
    logging.map(({ expected }) => expected),
  );
});
