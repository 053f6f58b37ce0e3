import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL, INBOX_URL } from './environment';

export interface InboxMail {
  id: string;
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
  attachments?: { filename: string }[];
}

export function createEmailAddress() {
  return `visitor-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for the newest mail to `email` whose subject matches `subjectPattern`. */
export async function waitForMail(email: string, subjectPattern: RegExp) {
  const findMail = async () => {
    const mails: InboxMail[] = await (await fetch(`${INBOX_URL}/api/email`)).json();
    return mails.findLast(
      ({ subject, to }) => to[0].address === email && subjectPattern.test(subject),
    );
  };
  await expect.poll(findMail).toBeDefined();
  return (await findMail())!;
}

/** Reads the newest sign-in code and deletes its mail, so that a later call waits for a new one. */
export async function readSignInCode(email: string) {
  const mail = await waitForMail(email, /^\d{6} /);
  await fetch(`${INBOX_URL}/api/email/${mail.id}`, { method: 'DELETE' });
  return mail.subject.slice(0, 6);
}

/** Completes the open sign-in screen with the code from the inbox, and returns the address. */
export async function completeSignIn(page: Page, email = createEmailAddress()) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeInput = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeInput.fill(await readSignInCode(email));
  await expect(codeInput).toBeHidden();
  return email;
}

/** Signs in through the API. `headers` authorise further API calls as that visitor. */
export async function createSession(page: Page, email = createEmailAddress()) {
  const postJson = (path: string, data: object) =>
    page.request.post(`${API_URL}${path}`, { data, failOnStatusCode: true });
  await postJson('/auth/code', { email, locale: 'en' });
  const code = await readSignInCode(email);
  const response = await postJson('/auth/verify', { email, code, locale: 'en' });
  const { token, user } = await response.json();
  return { email, token, user, headers: { Authorization: `Bearer ${token}` } };
}

/** Call before the first `page.goto` to start the app signed in, with a new account by default. */
export async function startSignedIn(page: Page, email = createEmailAddress()) {
  const session = await createSession(page, email);
  await page.addInitScript(({ token, user }) => {
    // The script runs at each load, and a reload must keep a later sign-out.
    if (localStorage.getItem('preview:seeded-session')) return;
    localStorage.setItem('preview:seeded-session', 'true');
    localStorage.setItem('secure:session', JSON.stringify({ userId: user.id, token }));
    const storedSlice = { user: JSON.stringify(user), _persist: JSON.stringify({ version: 1 }) };
    localStorage.setItem('persist:session', JSON.stringify(storedSlice));
  }, session);
  return session;
}
