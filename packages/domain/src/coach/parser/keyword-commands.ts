import type { VoiceCommand } from './command.ts';
import { applyRules, buildPattern, hasMatch, isCoveredBy, type RewriteRule } from './patterns.ts';

interface KeywordCommand {
  type: Exclude<VoiceCommand['type'], 'checkIn' | 'correctSet' | 'unknown'>;
  /** The text must contain a match. */
  required: RegExp;
  /** The other words that the text may contain, besides `NEUTRAL_PATTERN`. */
  optional?: RegExp;
}

const SIMPLIFICATION_RULES: RewriteRule[] = [
  [buildPattern('the|an?|my|our|today is|current'), ''],
  [buildPattern('this'), 'that'],
  [/^((no|sorry|wait|actually|hang on|hold on) )+(?!rest|more|need)/, ''],
];

/** Contains no negation, so a negated command matches nothing. */
const NEUTRAL_PATTERN = buildPattern(
  'let us|time to|i|we|me|am|are|is|have|it|that|to|for|with|and|up|here|today|actually|sorry',
);

const DONE = '(done|finished|completed?|over)';

/** The first match wins. */
const KEYWORD_COMMANDS: KeywordCommand[] = [
  {
    type: 'skipRest',
    required: buildPattern(
      `(skip|end|stop|cancel|cut|finish|forget|enough|${DONE})( with| of)?( that)? rest`,
      '(no|(do )?not)( more| need| want)( for| to| any| more)* rest|^no rest',
      `rest (time |period )?(is )?${DONE}|rested`,
      'skip (that )?(timer|countdown|wait|recovery)|^skip( it| ahead)?$',
    ),
    optional: buildPattern(
      'timer?|period|short|early|enough|needed|ready|good|go|straight|start|next|set|move on|skip',
      'of (that )?rest|feel|fine|recovered|keep going',
    ),
  },
  {
    type: 'skipExercise',
    required: buildPattern(
      '(skip|skipping|leave out|pass on)( rest of)?( that)? (exercise|lift|move|movement|stretch)',
    ),
    optional: buildPattern('move on|go|next'),
  },
  {
    type: 'otherSide',
    required: buildPattern('(other|second|next|switch(ing)?|change|swap) (sides?|legs?|arms?)'),
    optional: buildPattern('start|switch|timer?|go|do|on|onto|ready'),
  },
  {
    type: 'undo',
    required: buildPattern(
      'undo|^and do( that)?$|revert|unlog|take (that |it |last |set )*(back|off)',
      '(scratch|scrap|strike|delete|remove|erase|cancel|discard|get rid of) (that|it|last|previous|set)',
      'that (was|is) (wrong|mistake|not right|incorrect)|made mistake',
    ),
    optional: buildPattern(
      'last|previous|set|log|entry|action|was|wrong|mistake|bad|never mind',
      'what i (said|did)|did not mean|undo|delete|remove',
    ),
  },
  {
    type: 'done',
    required: buildPattern('^((i am|i have|i|that is) )?(all )?(done|finished)( with that)?$'),
  },
  {
    type: 'finish',
    required: buildPattern(
      `(end|stop|quit|close|save|${DONE})( with)?( that)? (workout|training|working out)`,
      `workout (is )?${DONE}|finish|^end( it)?( here)?$|(am|are|all|me) (done|finished)`,
      `(${DONE}|it|all|enough|stop) for (today|day|tonight)`,
      'call(ing)? it( day| night| quits|$)|wrap',
    ),
    optional: buildPattern('workout|training|all|off|early|save|things|there|ready|(had )?enough'),
  },
  {
    type: 'logSet',
    required: buildPattern(
      `log|(save|count) (that|it|set)|mark set$|set (is )?${DONE}|${DONE}( with)?( that| another)? set`,
      `(mark|tick|check) (that |it |set |as )+(${DONE}|off)`,
    ),
    optional: buildPattern(
      `set|last|another|in|${DONE}|(same as|as|at|hit) (planned|prescribed|target)|as`,
    ),
  },
  {
    type: 'start',
    required: buildPattern(
      'start|ready( when you are)?|time (that )?set|go(?! (to|on))|get (it |that |workout )*(started|going|moving)',
      'let us (do (it|that)|roll|workout|train|lift|get to (it|work))|kick (it |things )?off',
    ),
    optional: buildPattern('next|first|set|timer|timing|clock|workout|training|exercise|suggested'),
  },
  {
    type: 'next',
    required: buildPattern(
      'next|coming up|after that|mov(e|ing) on',
      '^what (am i|are we) (doing|on)|^what (do|should) (i|we) do',
    ),
    optional: buildPattern(
      'what|which|tell|show|give|remind|read|know|comes|coming|do|doing|should|got|go|on|onto',
      'exercise|set|lift|move|movement|thing|list|plan|workout|in|again|weight|target',
    ),
  },
];

/** Parses normalized text that contains no number. */
export function parseKeywordCommand(normalizedText: string): VoiceCommand | null {
  const text = applyRules(normalizedText, SIMPLIFICATION_RULES);
  const command = KEYWORD_COMMANDS.find(
    ({ required, optional = NEUTRAL_PATTERN }) =>
      hasMatch(text, required) && isCoveredBy(text, required, optional, NEUTRAL_PATTERN),
  );
  return command ? { type: command.type } : null;
}
