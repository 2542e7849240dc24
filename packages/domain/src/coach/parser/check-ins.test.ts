import { expect, test } from 'vitest';
import { parseVoiceCommand } from './parse-command.ts';

test.each([
  ['tired', 'tired'],
  ['I’m absolutely knackered today', 'tired'],
  ['I didn’t sleep well', 'tired'],
  ['I’ve got no energy', 'tired'],
  ['sore legs', 'soreLegs'],
  ['saw legs', 'soreLegs'],
  ['my quads are still a bit sore from yesterday', 'soreLegs'],
  ['my legs are killing me', 'soreLegs'],
  ['cold', 'cold'],
  ['I’ve got a little cold', 'cold'],
  ['I think I’m coming down with a cold', 'cold'],
  ['I’m not feeling well', 'cold'],
  ["I'm at home today", 'atHome'],
  ['home workout please', 'atHome'],
  ['I can’t get to the gym', 'atHome'],
])('reads "%s" as the check-in %s', (transcript, checkIn) => {
  expect(parseVoiceCommand(transcript)).toEqual({ type: 'checkIn', checkIns: [checkIn] });
});

test.each([
  ['I’m tired and my legs are sore', ['tired', 'soreLegs']],
  ['at home with a cold', ['atHome', 'cold']],
  ['tired, cold, sore legs, at home', ['tired', 'cold', 'soreLegs', 'atHome']],
  ['tired, so tired', ['tired']],
])('reads each check-in of "%s" once', (transcript, checkIns) => {
  expect(parseVoiceCommand(transcript)).toEqual({ type: 'checkIn', checkIns });
});

test.each([
  ['I’m not tired but my legs are sore', ['soreLegs']],
  ['not tired, just sore legs', ['soreLegs']],
  ['I’m not tired I’m at home', ['atHome']],
  ['tired, not sick', ['tired']],
  ['my legs aren’t sore, just tired', ['tired']],
  ['I was tired yesterday and today I have a cold', ['cold']],
])('reads only the affirmed check-in of "%s"', (transcript, checkIns) => {
  expect(parseVoiceCommand(transcript)).toEqual({ type: 'checkIn', checkIns });
});

test.each([
  'not tired',
  'I don’t feel that tired',
  'I’m not tired or sick',
  'I don’t think I’m tired',
  'my legs aren’t sore',
  'no sore legs today',
  'I don’t have a cold',
  'I’m not at home',
  'my arms are sore',
  'I’m tired of this song',
  'my wife has a cold',
  'I need a cold drink',
  'it’s cold outside',
  'I’m freezing',
  'I’m cold',
  'I’m feeling a bit cold',
  'this gym is cold',
  'I left my towel at home',
  'I want to go home',
  'I’ll be at home tomorrow',
  'are you tired',
  'what if I’m tired',
  'I’m tired, log 8 reps',
])('reads no check-in from "%s"', (transcript) => {
  expect(parseVoiceCommand(transcript)).toEqual({ type: 'unknown' });
});
