import {
  REPORT_REASON_LABELS,
  type ReportRequest,
  type ReportSubject,
} from '@fettle/domain/social';
import { requireMembership } from './access.ts';
import { requireChallenge } from './challenges.ts';
import { requirePerson } from './people.ts';
import type { RequestScope } from './scope.ts';

export interface ReportMail {
  subject: string;
  text: string;
}

/** Returns the stored name of the subject, and the id of the user who chose it. */
async function requireSubject(
  scope: RequestScope,
  { subjectType, subjectId }: ReportSubject,
): Promise<{ name: string; authorId: string }> {
  if (subjectType === 'group') {
    const { name, ownerId } = await requireMembership(scope, subjectId);
    return { name, authorId: ownerId };
  }
  if (subjectType === 'challenge') {
    const { name, groupOwnerId } = await requireChallenge(scope, subjectId);
    return { name, authorId: groupOwnerId };
  }
  const { displayName, userId } = await requirePerson(scope, subjectId);
  return { name: displayName, authorId: userId };
}

/** Text that a member wrote appears only in the plain-text body, as a quoted string. */
export async function buildReportMail(
  scope: RequestScope,
  report: ReportRequest,
): Promise<ReportMail> {
  const { name, authorId } = await requireSubject(scope, report);
  const lines = [
    `Reported ${report.subjectType}: ${report.subjectId}`,
    `Name: ${JSON.stringify(name)}`,
    `Named by user: ${authorId}`,
    `Reported by user: ${scope.userId}`,
    `Reported at: ${scope.currentTime}`,
    `Reporter’s comment: ${JSON.stringify(report.comment)}`,
  ];
  return {
    subject: `Fettle report: ${REPORT_REASON_LABELS[report.reason]}`,
    text: lines.join('\n'),
  };
}
