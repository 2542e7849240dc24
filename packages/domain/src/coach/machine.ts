import type { VoiceCommand } from './parser/command.ts';
import type { CoachContext } from './context.ts';
import { MAX_VOICE_COMMAND_LENGTH, parseVoiceCommand } from './parser/parse-command.ts';
import { describeNextStep } from './phrases.ts';
import { respondToCommand } from './responses.ts';
import {
  type CoachActivity,
  type CoachCaption,
  type CoachEvent,
  type CoachState,
  isRecognizingActivity,
} from './state.ts';
import {
  appendResult,
  EMPTY_UTTERANCE,
  getUtteranceText,
  type RecognitionResult,
  type Utterance,
} from './utterance.ts';

const IDLE: CoachActivity = { type: 'idle' };

/** The member may assume that these commands changed something. */
const REJECTABLE_COMMANDS = new Set<VoiceCommand['type']>([
  'unknown',
  'checkIn',
  'logSet',
  'correctSet',
]);
const UNDO_PROMPT = 'That changed nothing. Say undo again to go further back';

function isSetRunning({ session }: CoachContext): boolean {
  return session.status === 'inProgress' && session.timerStatus === 'running';
}

function getLastActionId({ session }: CoachContext): string | null {
  return session.status === 'inProgress' ? (session.lastAction?.id ?? null) : null;
}

/** Returns what the coach announces unprompted in `context`. */
function getCue(context: CoachContext): string | null {
  const { session, unitSystem } = context;
  if (session.status === 'suggested' || session.isResting || isSetRunning(context)) return null;
  return describeNextStep(session, unitSystem);
}

function giveReply(state: CoachState, caption: CoachCaption, context: CoachContext): CoachState {
  return {
    ...state,
    caption: { ...caption, isUnspoken: isSetRunning(context) },
    activity: { type: 'speaking', text: caption.text },
  };
}

function discardUtterance(state: CoachState): CoachState {
  return { ...state, activity: IDLE, recognitionId: state.recognitionId + 1 };
}

function handleCommand(
  state: CoachState,
  command: VoiceCommand,
  context: CoachContext,
): CoachState {
  if (command.type === 'undo' && state.caption?.isRejection) {
    return giveReply(state, { text: UNDO_PROMPT }, context);
  }
  const isFinishPrompted = state.caption?.isFinishPrompt ?? false;
  const { reply, action, isFinishPrompt } = respondToCommand(command, context, isFinishPrompted);
  if (action) return { ...state, activity: { type: 'acting', action, reply } };
  const isRejection = REJECTABLE_COMMANDS.has(command.type);
  return giveReply(state, { text: reply, isFinishPrompt, isRejection }, context);
}

function handleResult(state: CoachState, result: RecognitionResult): CoachState {
  const { activity } = state;
  if (!isRecognizingActivity(activity)) return state;
  const utterance = appendResult(activity.type === 'hearing' ? activity.utterance : null, result);
  if (!utterance) return state;
  if (getUtteranceText(utterance).length > MAX_VOICE_COMMAND_LENGTH) return discardUtterance(state);
  return { ...state, activity: { type: 'hearing', utterance } };
}

function handleUtterance(
  state: CoachState,
  utterance: Utterance,
  context: CoachContext,
): CoachState {
  const idleState = discardUtterance(state);
  const transcript = getUtteranceText(utterance);
  const command = parseVoiceCommand(transcript);
  if (command.type !== 'unknown') return handleCommand(idleState, command, context);
  if (transcript === '' || utterance.trigger === 'revised') return idleState;
  // Only speech after the wake phrase may go to AI help.
  if (utterance.trigger === 'tap') return handleCommand(idleState, command, context);
  return { ...idleState, activity: { type: 'resolving', transcript } };
}

/** After a change by touch, Undo and a pending command would apply to the wrong action. */
function handleContextChange(state: CoachState, context: CoachContext): CoachState {
  const lastActionId = getLastActionId(context);
  if (lastActionId === state.lastActionId || state.activity.type === 'acting') return state;
  return { ...discardUtterance(state), caption: null, lastActionId };
}

function handleEvent(state: CoachState, event: CoachEvent, context: CoachContext): CoachState {
  const { activity, caption } = state;
  if ('recognitionId' in event && event.recognitionId !== state.recognitionId) return state;

  switch (event.type) {
    case 'resultReceived':
      return handleResult(state, event.result);
    case 'recognitionEnded':
      // An interim result may be the first half of a command.
      if (activity.type !== 'hearing' || activity.utterance.interimText === '') return state;
      return discardUtterance(state);
    case 'activityTimedOut':
      if (activity.type === 'hearing') return handleUtterance(state, activity.utterance, context);
      return handleEvent(state, { type: 'speechEnded' }, context);
    case 'speechEnded':
      return activity.type === 'speaking' ? { ...state, activity: IDLE } : state;
    case 'commandResolved':
      return activity.type === 'resolving' ? handleCommand(state, event.command, context) : state;
    case 'actionSucceeded':
      if (activity.type !== 'acting') return state;
      return giveReply(
        { ...state, lastActionId: getLastActionId(context) },
        { text: activity.reply, canUndo: activity.action.type !== 'undo' },
        context,
      );
    case 'actionFailed':
      return giveReply(state, { text: event.message }, context);
    case 'undoPressed':
      if (!caption?.canUndo || activity.type === 'acting') return state;
      return handleCommand(discardUtterance(state), { type: 'undo' }, context);
    case 'microphonePressed':
      return { ...state, caption: null, activity: { type: 'hearing', utterance: EMPTY_UTTERANCE } };
    case 'captionExpired':
      return { ...state, caption: null };
    case 'contextChanged':
      return handleContextChange(state, context);
  }
}

/** Starts a new cue when the coach is idle, and stops a cue that is out of date. */
function updateCue(state: CoachState, context: CoachContext): CoachState {
  const { activity, announcedCue } = state;
  const cue = getCue(context);
  const isSpeakingCue = activity.type === 'speaking' && activity.text === announcedCue;
  if (cue === announcedCue || !(activity.type === 'idle' || isSpeakingCue)) return state;
  const nextActivity: CoachActivity = cue === null ? IDLE : { type: 'speaking', text: cue };
  return { ...state, announcedCue: cue, activity: nextActivity };
}

/** The coach's transition function. The caller performs the side effect of `activity`. */
export function reduceCoach(
  state: CoachState,
  event: CoachEvent,
  context: CoachContext,
): CoachState {
  const nextState = updateCue(handleEvent(state, event, context), context);
  const isSilent = context.isMuted || isSetRunning(context);
  const mustStopSpeech = nextState.activity.type === 'speaking' && isSilent;
  return mustStopSpeech ? { ...nextState, activity: IDLE } : nextState;
}
