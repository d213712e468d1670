import { formatCode, redeemLinkForm } from '../../rules/accounts.js';
import { validate } from '../../rules/fields.js';

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #1F2937; background: #F9FAFB;
         max-width: 360px; margin: 48px auto; padding: 0 20px }
  a { display: block; margin: 12px 0; padding: 14px; border-radius: 10px; text-align: center;
      font-weight: 600; text-decoration: none; color: #FFFFFF; background: #7C3AED }
  a + a { color: #7C3AED; background: #F5F3FF }
  b { white-space: nowrap }`;

// The address appears only percent-encoded, and the code has been checked to be letters and digits.
const renderPage = (link, hasBrowserApp) => {
  const query = new URLSearchParams(link).toString().replaceAll('&', '&amp;');
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Job Photo Evidence</title>
<style>${STYLE}</style>
<main>
<h1>Sign in to Job Photo Evidence</h1>
<a href="jobphotoevidence://magic-link?${query}">Open the app</a>
${hasBrowserApp ? `<a href="/?${query}">Continue in this browser</a>` : ''}
<p>Or type this code in the app: <b>${formatCode(link.code)}</b></p>
</main>
</html>`;
};

/** Where a mailed link leads. Mail scanners open links, so this page redeems nothing. */
export const linkPageRoute = async (app, { hasBrowserApp }) => {
  app.get('/auth/magic-link', (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(renderPage(validate(redeemLinkForm, request.query), hasBrowserApp)),
  );
};
