import { expect, test } from 'vitest';
import { isResultOnTime } from './deadlines.ts';

const DEADLINE = '2027-01-14T09:00:00.000Z';

test.each([
  {
    recordedAt: '2027-01-14T08:59:00.000Z',
    arrivalTime: '2027-01-16T08:59:00.000Z',
    isOnTime: true,
  },
  {
    recordedAt: '2027-01-14T08:59:00.000Z',
    arrivalTime: '2027-01-16T09:01:00.000Z',
    isOnTime: false,
  },
  { recordedAt: DEADLINE, arrivalTime: '2027-01-14T09:01:00.000Z', isOnTime: false },
  {
    recordedAt: '2027-01-15T09:00:00.000Z',
    arrivalTime: '2027-01-14T08:59:00.000Z',
    isOnTime: true,
  },
  { recordedAt: undefined, arrivalTime: DEADLINE, isOnTime: false },
])(
  'recorded at $recordedAt and received at $arrivalTime: $isOnTime',
  ({ recordedAt, arrivalTime, isOnTime }) => {
    expect(isResultOnTime(DEADLINE, arrivalTime, recordedAt)).toBe(isOnTime);
  },
);
