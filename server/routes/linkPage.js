import { formatCode, redeemLinkForm } from '../../rules/accounts.js';

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #1F2937; background: #F9FAFB;
         max-width: 360px; margin: 48px auto; padding: 0 20px }
  a { display: block; margin: 12px 0; padding: 14px; border-radius: 10px; text-align: center;
      font-weight: 600; text-decoration: none; color: #FFFFFF; background: #7C3AED }
  a + a { color: #7C3AED; background: #F5F3FF }
  b { white-space: nowrap }`;

const renderPage = (body) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Job Photo Evidence</title>
<style>${STYLE}</style>
<main>
<h1>Sign in to Job Photo Evidence</h1>
${body}
</main>
</html>`;

const BROKEN_LINK = `<p>This link is not whole. Your mail app may have cut it short.</p>
<p>Type the code from the email in the app instead: choose <b>Email me a sign-in link</b>, then
<b>I have a code</b>. You can also ask for a new link there.</p>`;

// The address appears only percent-encoded, and the code has been checked to be letters and digits.
const renderWaysOn = (link, hasBrowserApp) => {
  const query = new URLSearchParams(link).toString().replaceAll('&', '&amp;');
  return `<a href="jobphotoevidence://magic-link?${query}">Open the app</a>
${hasBrowserApp ? `<a href="/?${query}">Continue in this browser</a>` : ''}
<p>Or type this code in the app: <b>${formatCode(link.code)}</b></p>`;
};

// Mail apps take the punctuation after a link for a part of it.
const readLink = ({ email, code = '' }) =>
  redeemLinkForm.safeParse({ email, code: String(code).replace(/\p{P}{1,3}$/u, '') }).data;

/** Where a mailed link leads. Mail scanners open links, so this page redeems nothing. */
export const linkPageRoute = async (app, { hasBrowserApp }) => {
  app.get('/auth/magic*', (request, reply) => {
    const link = readLink(request.query);
    return reply
      .code(link ? 200 : 400)
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(renderPage(link ? renderWaysOn(link, hasBrowserApp) : BROKEN_LINK));
  });
};
