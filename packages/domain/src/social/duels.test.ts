import { describe, expect, test } from 'vitest';
import { describeDuel, formatTimeLeft } from './duel-descriptions.ts';
import { listDuelReminders } from './duel-reminders.ts';
import { applyDuelAction, createDuel, type DuelAction } from './duel-transitions.ts';
import { type Duel, findMostUrgentDuel, toDuelView } from './duels.ts';

const CREATED_AT = '2027-01-07T09:00:00.000Z';
const EXPIRES_AT = '2027-01-14T09:00:00.000Z';

function buildResult(value: number) {
  return { value, cameraVerified: true };
}

function buildDuel(overrides: Partial<Duel> = {}) {
  const ids = { id: 'duel', challengerId: 'challenger', opponentId: 'opponent' };
  const duel = createDuel({ ...ids, testCode: 'pushUp', variant: 'toes' }, CREATED_AT);
  return { ...duel, challengerName: 'rower42', opponentName: 'kettle88', ...overrides };
}

function buildOpponentView(overrides?: Partial<Duel>, currentTime = CREATED_AT) {
  return toDuelView(buildDuel(overrides), 'opponent', currentTime);
}

describe('applyDuelAction', () => {
  const ACTIONS = {
    accept: { type: 'accept' },
    decline: { type: 'decline' },
    cancel: { type: 'cancel' },
    submit: { type: 'submitResult', result: buildResult(20) },
  } satisfies Record<string, DuelAction>;

  test.each([
    ['pending', 'opponent', 'accept', { duel: { status: 'accepted' } }],
    ['pending', 'opponent', 'decline', { duel: { status: 'declined' } }],
    ['pending', 'opponent', 'submit', { errorCode: 'duel_not_accepted' }],
    ['pending', 'challenger', 'accept', { errorCode: 'opponent_required' }],
    ['pending', 'challenger', 'submit', { duel: { status: 'pending' } }],
    [
      'pending',
      'challenger',
      'cancel',
      { duel: { status: 'declined', cancelledBy: 'challenger' } },
    ],
    ['accepted', 'opponent', 'cancel', { duel: { status: 'declined', cancelledBy: 'opponent' } }],
    ['declined', 'challenger', 'cancel', { duel: { status: 'declined' } }],
    ['expired', 'challenger', 'cancel', { errorCode: 'duel_expired' }],
    ['accepted', 'opponent', 'accept', { duel: { status: 'accepted' } }],
    ['accepted', 'opponent', 'decline', { errorCode: 'duel_already_accepted' }],
    ['declined', 'opponent', 'decline', { duel: { status: 'declined' } }],
    ['declined', 'opponent', 'accept', { errorCode: 'duel_declined' }],
    ['declined', 'challenger', 'submit', { errorCode: 'duel_declined' }],
    ['completed', 'opponent', 'accept', { duel: { status: 'completed' } }],
    ['expired', 'opponent', 'accept', { errorCode: 'duel_expired' }],
  ] as const)('%s duel, %s, %s: %j', (status, userId, actionName, expectedTransition) => {
    const transition = applyDuelAction(
      buildDuel({ status }),
      userId,
      ACTIONS[actionName],
      CREATED_AT,
    );

    expect(transition).toMatchObject(expectedTransition);
  });

  test('rejects an action exactly 7 days after creation', () => {
    expect(applyDuelAction(buildDuel(), 'opponent', ACTIONS.accept, EXPIRES_AT)).toEqual({
      errorCode: 'duel_expired',
    });
  });

  test.each([
    [{ value: 20, cameraVerified: false }, 'camera_required'],
    [{ value: 151, cameraVerified: true }, 'implausible_value'],
  ])('rejects the result %j with %s', (result, errorCode) => {
    const action: DuelAction = { type: 'submitResult', result };

    expect(applyDuelAction(buildDuel(), 'challenger', action, CREATED_AT)).toEqual({ errorCode });
  });

  test('ignores a repeated result', () => {
    const duel = buildDuel({ challengerResult: buildResult(20) });

    expect(applyDuelAction(duel, 'challenger', ACTIONS.submit, CREATED_AT)).toEqual({ duel });
  });

  test('rejects a second, different result', () => {
    const duel = buildDuel({ challengerResult: buildResult(12) });

    expect(applyDuelAction(duel, 'challenger', ACTIONS.submit, CREATED_AT)).toEqual({
      errorCode: 'result_already_submitted',
    });
  });
});

test('hides the only result of an expired duel from the other member', () => {
  const view = buildOpponentView({ challengerResult: buildResult(34) }, EXPIRES_AT);

  expect(view).toMatchObject({ status: 'expired', rivalResult: null });
});

test.each([
  [21, 'You won', 'You finished 1 push-up ahead.'],
  [20, 'It’s a draw', 'A rematch would settle it.'],
  [0, 'rower42 won', 'You finished 20 push-ups behind.'],
])('describes %d against 20 as "%s"', (value, headline, detail) => {
  const view = buildOpponentView({
    status: 'completed',
    challengerResult: buildResult(20),
    opponentResult: buildResult(value),
  });

  expect(describeDuel(view, 'metric')).toEqual({ headline, detail });
});

test.each([
  ['challenger', 'rower42 called it off.'],
  ['opponent', 'You called it off.'],
] as const)('tells the opponent of a duel cancelled by the %s "%s"', (cancelledBy, detail) => {
  const view = buildOpponentView({ status: 'declined', cancelledBy });

  expect(describeDuel(view, 'metric')).toEqual({ headline: 'Duel cancelled', detail });
});

test('the most urgent duel is the first to expire among those that require an action', () => {
  const duels = [
    buildOpponentView({ id: 'later' }),
    buildOpponentView({ id: 'earlier', expiresAt: '2027-01-10T09:00:00.000Z' }),
    buildOpponentView({ status: 'declined', expiresAt: '2027-01-09T09:00:00.000Z' }),
  ];

  expect(findMostUrgentDuel(duels)?.id).toBe('earlier');
});

test.each([
  ['2027-01-07T09:01:00.000Z', '7 days left'],
  ['2027-01-13T03:00:00.000Z', '30 hours left'],
  ['2027-01-14T08:30:00.000Z', 'Under an hour left'],
  [EXPIRES_AT, 'Time’s up'],
])('formats the time left at %s as %s', (currentTime, expectedText) => {
  expect(formatTimeLeft(EXPIRES_AT, currentTime)).toBe(expectedText);
});

describe('listDuelReminders', () => {
  test('omits a reminder whose delivery time has passed', () => {
    const reminders = listDuelReminders([buildOpponentView()], '2027-01-12T09:00:00.000Z');

    expect(reminders).toMatchObject([{ deliveryTime: new Date('2027-01-13T09:00:00.000Z') }]);
  });

  test('returns none after the own result is submitted', () => {
    const view = buildOpponentView({ status: 'accepted', opponentResult: buildResult(20) });

    expect(listDuelReminders([view], CREATED_AT)).toEqual([]);
  });
});
