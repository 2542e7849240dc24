import { describe, expect, test } from 'vitest';
import { parseVoiceCommand } from './parse-command.ts';

const TRANSCRIPTS_BY_TYPE = {
  next: [
    'next',
    'What’s next?',
    'whats necks',
    'what now',
    'okay, what do I do now',
    'can you tell me what’s coming up',
    'next one please',
    'what comes after this',
    'let’s go to the next exercise',
    'moving on',
  ],
  start: [
    'Start.',
    'start the timer',
    'begin today’s session',
    'start my next set',
    'let’s go',
    'alright let’s do this',
    'I’m ready',
    'let’s get started',
  ],
  undo: [
    'undo',
    'undue that',
    'no wait, undo the last set',
    'oops, scratch that',
    'delete that last one',
    'take that back',
    'that’s wrong, remove it',
  ],
  skipRest: [
    'skip rest',
    'skip the wrist',
    'skip',
    'end the rest timer',
    'I don’t need a break',
    'no more rest',
    'I’m done resting',
    'rest’s over, let’s go',
    'cut the rest short',
  ],
  skipExercise: [
    'skip this exercise',
    'let’s skip the rest of this exercise',
    'leave out this stretch',
  ],
  otherSide: ['other side', 'switch legs', 'start the second side'],
  done: ['done', 'I’m done', 'finished', 'all done'],
  finish: [
    'finish',
    'Finnish work out',
    'end my session please',
    'I’m done for today',
    'that’s it for today',
    'let’s call it a day',
    'wrap it up',
    'workout complete',
  ],
  logSet: [
    'log set',
    'log it',
    'log that one',
    'set done',
    'I finished the set',
    'mark this set as complete',
    'record the set as planned',
  ],
  unknown: [
    '',
    '…',
    'stop',
    'don’t start yet',
    'I’m not ready',
    'do not skip rest',
    'I’m not done',
    'don’t finish the workout',
    'don’t log that',
    'no, don’t undo',
    'I need more rest',
    'start the rest timer',
    'start over',
    'don’t skip this exercise',
    'skip the rest of the workout',
    'delete my account',
    'next song',
    'are we done',
    'did you log that',
    'when do I finish',
    'what time is it',
    'log my lunch',
    'log out',
    'thanks coach',
  ],
};

describe.each(Object.entries(TRANSCRIPTS_BY_TYPE))('%s', (type, transcripts) => {
  test.each(transcripts)('is the command for "%s"', (transcript) => {
    expect(parseVoiceCommand(transcript)).toStrictEqual({ type });
  });
});

test('returns unknown for a transcript of over 200 characters', () => {
  expect(parseVoiceCommand(`${'um '.repeat(70)}next`)).toEqual({ type: 'unknown' });
});
