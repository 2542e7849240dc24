import { z } from 'zod';
import { buildTextSchema, idSchema, listKeys } from '../common/index.ts';
import { blankTextSchema } from './people.ts';

const MAX_COMMENT_LENGTH = 500;

export const REPORT_REASON_LABELS = {
  offensiveName: 'Offensive name',
  harassment: 'Harassment or bullying',
  cheating: 'False results',
  other: 'Something else',
};
export type ReportReason = keyof typeof REPORT_REASON_LABELS;

export const reportSubjectSchema = z.object({
  subjectType: z.enum(['person', 'group', 'challenge']),
  subjectId: idSchema,
});
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportCommentSchema = z.union(
  [blankTextSchema, buildTextSchema(MAX_COMMENT_LENGTH)],
  `Use plain text of at most ${MAX_COMMENT_LENGTH} characters`,
);

export const reportRequestSchema = reportSubjectSchema.extend({
  reason: z.enum(listKeys(REPORT_REASON_LABELS)),
  comment: reportCommentSchema.default(''),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
