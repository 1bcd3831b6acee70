import { html } from 'hono/html';
import { getTranslator } from '../../../src/i18n';

/**
 * The static page that Hosting serves for `/join/<token>`. Chat apps make only web addresses
 * tappable, so a member link is a web address whose page hands the token to the app.
 */
export function renderJoinPage(): string {
  const vi = getTranslator('vi');
  const en = getTranslator('en');
  return String(
    html`<!doctype html>
      <html lang="vi">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <title>${vi('projectMembers.joinTitle')} · ${vi('common.appName')}</title>
          <style>
            body {
              max-width: 22rem;
              margin: 20vh auto 0;
              padding: 0 20px;
              font:
                16px/1.5 system-ui,
                sans-serif;
              text-align: center;
              color: #2b1d16;
              background: #fff3e0;
            }
            a {
              display: block;
              margin: 24px 0;
              padding: 14px;
              border-radius: 14px;
              font-weight: 600;
              text-decoration: none;
              color: #fff;
              background: #bf4c00;
            }
          </style>
        </head>
        <body>
          <main>
            <h1>${vi('projectMembers.joinTitle')}</h1>
            <p>${vi('projectMembers.joinPageMessage')}</p>
            <a id="open" href="haiho://projects">${vi('projectMembers.openApp')}</a>
            <p lang="en">${en('projectMembers.joinPageMessage')}</p>
          </main>
          <script>
            document.getElementById('open').href = 'haiho:/' + location.pathname;
          </script>
        </body>
      </html>`,
  );
}
