import { reportRequestSchema } from '@fettle/domain/social';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import { rejectInvalidInput } from '../../http/validation.ts';
import { buildReportMail, type ReportMail } from '../operations/reports.ts';
import type { SocialEnv, SocialMiddleware } from './context.ts';

const validateReportBody = zValidator('json', reportRequestSchema, rejectInvalidInput);

export interface ReportDependencies {
  /** Runs before each report. */
  limitReports: SocialMiddleware;
  mailOperator: (mail: ReportMail) => Promise<void>;
}

export function createReportsRouter({
  limitReports,
  mailOperator,
}: ReportDependencies): Hono<SocialEnv> {
  const router = new Hono<SocialEnv>();

  router.post('/', validateReportBody, limitReports, async (context) => {
    await mailOperator(await buildReportMail(context.var.scope, context.req.valid('json')));
    return context.json({});
  });

  return router;
}
