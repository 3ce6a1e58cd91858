import { Router } from 'express';
import { escape } from 'lodash-es';
import { PROJECT_ID } from '../ports';
import { LOOPBACK_HOST } from '../tooling/environment';

interface EmulatorMail {
  email: string;
  requestType: string;
  oobCode: string;
  oobLink: string;
}

/** The Auth emulator has no reset page; it takes the new password as a query parameter of the link. */
function renderAction({ requestType, oobCode, oobLink }: EmulatorMail): string {
  if (requestType === 'EMAIL_SIGNIN') {
    return `<a href="${escape(oobLink)}">Sign in</a> · <a href="backlane://sign-in?oobCode=${escape(oobCode)}">Open on this phone</a>`;
  }
  const link = new URL(oobLink);
  link.searchParams.delete('newPassword');
  const hiddenInputs = [...link.searchParams].map(
    ([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`,
  );
  return `<form action="${escape(link.origin + link.pathname)}">${hiddenInputs.join('')}
    <label>New password <input name="newPassword"></label> <button>Reset password</button></form>`;
}

/** Shows the mail that the Auth emulator would have sent, newest first. */
export function createInboxRoutes(authPort: number): Router {
  return Router().get('/', async (_request, response) => {
    const reply = await fetch(`http://${LOOPBACK_HOST}:${authPort}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    const { oobCodes }: { oobCodes: EmulatorMail[] } = await reply.json();
    const items = oobCodes.reverse().map((mail) => `<li><p>To ${escape(mail.email)}</p>${renderAction(mail)}</li>`);
    response.send(`<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
      <link rel="icon" href="data:,"><title>Backlane dev inbox</title>
      <body style="font-family: system-ui"><h1>Dev inbox</h1><ul>${items.join('') || '<li>No unused links.</li>'}</ul>`);
  });
}
