import { users } from '@fettle/db';
import {
  DELETION_CONFIRMATION_WORD,
  describeOperator,
  emailSchema,
  isDeletionConfirmed,
  PRIVACY_NOTICE,
  signInCodeSchema,
  TERMS_OF_USE,
} from '@fettle/domain/auth';
import { serveStatic } from '@hono/node-server/serve-static';
import { zValidator } from '@hono/zod-validator';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import { z } from 'zod';
import { requestAccountDeletion } from '../account/deletion.ts';
import { createMailedCodes } from '../auth/codes.ts';
import type { AppDependencies } from '../dependencies.ts';
import { RequestError } from '../http/errors.ts';
import { parseInput, rejectInvalidInput } from '../http/validation.ts';
import {
  renderArticlePage,
  renderConfirmationForm,
  renderDeletedPage,
  renderEmailForm,
  renderHomePage,
} from './pages.ts';

// The handlers validate the values, so that a mistake is shown beside the form.
const formTextSchema = z.string().max(1000).default('');
const validateForm = zValidator(
  'form',
  z.object({ email: formTextSchema, code: formTextSchema, confirmation: formTextSchema }),
  rejectInvalidInput,
);

const confirmationSchema = z
  .string()
  .refine(isDeletionConfirmed, `Type ${DELETION_CONFIRMATION_WORD} to confirm`);

/** The pages for people who do not have the app at hand. They need no JavaScript. */
export function createWebRouter(dependencies: AppDependencies): Hono {
  const codes = createMailedCodes(dependencies, 'deletion');
  const operatorSection = describeOperator(dependencies.operator);
  const router = new Hono();

  router.get('/', (context) => context.html(renderHomePage(operatorSection)));
  router.get('/static/*', serveStatic({ root: import.meta.dirname }));
  router.get('/operator', (context) => context.json(dependencies.operator));
  router.get('/privacy', (context) =>
    context.html(renderArticlePage('Privacy', [operatorSection, ...PRIVACY_NOTICE])),
  );
  router.get('/terms', (context) =>
    context.html(renderArticlePage('Terms of use', [operatorSection, ...TERMS_OF_USE])),
  );
  router.get('/delete-account', (context) => context.html(renderEmailForm('')));

  router.post('/delete-account', validateForm, async (context) => {
    const form = context.req.valid('form');
    try {
      await codes.sendCode(context, parseInput(emailSchema, form.email));
      return await context.html(renderConfirmationForm(form));
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      return context.html(renderEmailForm(form.email, error.message), error.status);
    }
  });

  router.post('/delete-account/confirm', validateForm, async (context) => {
    const form = context.req.valid('form');
    try {
      const email = parseInput(emailSchema, form.email);
      parseInput(confirmationSchema, form.confirmation);
      await codes.checkCode(context, email, parseInput(signInCodeSchema, form.code));
      await codes.consumeCodes(email);
      if ((await dependencies.database.$count(users, eq(users.email, email))) === 0) {
        const page = renderEmailForm(email, 'No Fettle account uses this address.');
        return await context.html(page, 404);
      }
      await requestAccountDeletion(dependencies, email);
      return await context.html(renderDeletedPage());
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      return context.html(renderConfirmationForm(form, error.message), error.status);
    }
  });

  return router;
}
