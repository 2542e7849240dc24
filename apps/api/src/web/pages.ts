import {
  type ArticleSection,
  DELETION_CONFIRMATION_WORD,
  DELETION_CONSEQUENCES,
} from '@fettle/domain/auth';
import { html } from 'hono/html';

/** The `html` template tag escapes every interpolated string. */
type Html = ReturnType<typeof html>;

function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Fettle</title>
        <link rel="icon" href="/static/logo.svg" />
        <link rel="stylesheet" href="/static/styles.css" />
      </head>
      <body>
        <header><img src="/static/logo.svg" alt="" width="36" height="36" /> Fettle</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <a href="/privacy">Privacy</a> <a href="/terms">Terms of use</a>
          <a href="/delete-account">Delete your account</a>
        </footer>
      </body>
    </html>`;
}

function renderError(message: string | undefined): Html | null {
  return message ? html`<p role="alert">${message}</p>` : null;
}

export function renderArticlePage(pageTitle: string, sections: ArticleSection[]): Html {
  const content = sections.map(
    ({ title, text }) =>
      html`<section>
        <h2>${title}</h2>
        <p>${text}</p>
      </section>`,
  );
  return renderPage(pageTitle, html`${content}`);
}

export function renderHomePage(operatorSection: ArticleSection): Html {
  const introduction = {
    title: 'Fettle is a phone app',
    text: 'Test your fitness, and follow training and nutrition plans that adapt to you. Open the app on your phone to sign in.',
  };
  return renderArticlePage('Welcome', [introduction, operatorSection]);
}

export function renderNotFoundPage(): Html {
  return renderPage('Page not found', html`<p>Check the address, or use a link below.</p>`);
}

export function renderEmailForm(email: string, errorMessage?: string): Html {
  return renderPage(
    'Delete your account',
    html`<p>This is permanent. To keep a copy, export your data in the app first.</p>
      <section>
        <ul>
          ${DELETION_CONSEQUENCES.map((text) => html`<li>${text}</li>`)}
        </ul>
      </section>
      <form method="post" action="/delete-account">
        <label
          >Email <input name="email" type="email" value="${email}" autocomplete="email" required
        /></label>
        ${renderError(errorMessage)}
        <button>Email me a code</button>
      </form>`,
  );
}

export function renderConfirmationForm(
  { email, code }: { email: string; code: string },
  errorMessage?: string,
): Html {
  return renderPage(
    'Check your email',
    html`<p>We sent a 6-digit code to ${email}.</p>
      <form method="post" action="/delete-account/confirm">
        <input type="hidden" name="email" value="${email}" />
        <label
          >Code
          <input
            name="code"
            value="${code}"
            inputmode="numeric"
            autocomplete="one-time-code"
            required
        /></label>
        <label
          >Type ${DELETION_CONFIRMATION_WORD} to confirm
          <input name="confirmation" autocomplete="off" required
        /></label>
        ${renderError(errorMessage)}
        <button>Delete my account</button>
        <a href="/delete-account">Ask for a new code</a>
      </form>`,
  );
}

export function renderDeletedPage(): Html {
  return renderPage(
    'Your account has been deleted',
    html`<p>Every record will be erased within 30 days.</p>`,
  );
}
