// Signs in again inside a dialog, so that the page keeps its typed text and chosen files.

import { fetchPage } from './fetch-fragment.js';

const SIGN_IN_PATH = '/staff/sign-in';
const dialog = document.getElementById('session');

/** Returns null unless a session lets this page's role save for a few more minutes. */
async function fetchCsrfToken() {
  const { response } = await fetchPage(`${SIGN_IN_PATH}/status?role=${dialog.dataset.role}`);
  if (!response.ok) {
    throw new Error(`The session status has HTTP status ${response.status}.`);
  }
  return response.headers.get('X-Csrf-Token');
}

/** Shows the sign-in step at `url`, or closes the dialog once the last step has succeeded. */
async function showStep(url, options) {
  dialog.classList.remove('is-unreachable');
  try {
    const { response, page } = await fetchPage(url, options);
    if (!new URL(response.url).pathname.startsWith(SIGN_IN_PATH)) {
      dialog.close('continue');
      return;
    }
    const step = page.getElementById('sign-in-step');
    if (!step) {
      throw new Error(`The response with status ${response.status} has no sign-in step.`);
    }
    dialog.querySelector('#sign-in-step').replaceWith(step);
    dialog.querySelector('[autofocus]')?.focus();
  } catch {
    dialog.classList.add('is-unreachable');
  }
}

function openDialog() {
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve(dialog.returnValue === 'continue');
  });
}

/** Resolves to true once the page's forms can be posted, or to false if the user gives up. */
export async function ensureSession() {
  const token = await fetchCsrfToken();
  if (token) {
    // Signing in, also in another tab, replaces the token.
    document.querySelectorAll('[name=csrf_token]').forEach((input) => (input.value = token));
    return true;
  }
  const isSignedIn = openDialog();
  await showStep(SIGN_IN_PATH);
  return (await isSignedIn) && ensureSession();
}

dialog?.addEventListener('submit', async (event) => {
  const { target: form, submitter } = event;
  if (form.method === 'post') {
    event.preventDefault();
    submitter.disabled = true;
    await showStep(form.action, { method: 'POST', body: new URLSearchParams(new FormData(form)) });
    submitter.disabled = false;
  }
});

dialog?.addEventListener('click', (event) => {
  const link = event.target.closest('a');
  if (link) {
    event.preventDefault();
    void showStep(link.href);
  }
});
