import { expect, test } from 'vitest';
import { listCoachVoices } from './voices.ts';

function buildVoice(id: string, language = 'en-GB') {
  return { id, name: id, language };
}

test.each([
  ['a network voice', buildVoice('en-gb-x-gba-network')],
  ['a novelty voice', buildVoice('com.apple.speech.synthesis.voice.Bells')],
  ['another language', buildVoice('de-de-x-deb-local', 'de-DE')],
])('excludes %s', (_, voice) => {
  expect(listCoachVoices([voice])).toEqual([]);
});

test('keeps the name of a named voice', () => {
  const id = 'com.apple.voice.compact.en-IE.Moira';

  expect(listCoachVoices([{ id, name: 'Moira', language: 'en-IE' }])).toEqual([
    { id, name: 'Moira', accent: 'Irish' },
  ]);
});

test('numbers unnamed voices in order of accent', () => {
  const voices = [buildVoice('gb-b'), buildVoice('us-a', 'en-US'), buildVoice('gb-a')];

  expect(listCoachVoices(voices)).toEqual([
    { id: 'us-a', name: 'Voice 1', accent: 'American' },
    { id: 'gb-a', name: 'Voice 2', accent: 'British' },
    { id: 'gb-b', name: 'Voice 3', accent: 'British' },
  ]);
});
