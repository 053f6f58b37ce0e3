// Behaviour shared by every console page. Each page also works without it.

import { fetchFragment, SessionEndedError } from './fetch-fragment.js';
import { ensureSession } from './session.js';

const confirmationDialog = document.getElementById('confirmation');
const editedForms = new Set(document.querySelectorAll('[data-guard-edits=unsaved]'));
let approvedForm = null;

function askConfirmation(form, submitter) {
  confirmationDialog.querySelector('.question').textContent = form.dataset.confirm;
  confirmationDialog.querySelector('[value=confirm]').textContent = submitter.textContent.trim();
  confirmationDialog.returnValue = '';
  confirmationDialog.showModal();
  return new Promise((resolve) => {
    confirmationDialog.onclose = () => resolve(confirmationDialog.returnValue === 'confirm');
  });
}

/** Posting leaves the page, so it waits until the server is known to accept the form. */
async function submitWhenSafe(form, submitter) {
  if (form.dataset.confirm && !(await askConfirmation(form, submitter))) return;
  try {
    if (!(await ensureSession())) return;
  } catch {
    document.getElementById('unreachable').showModal();
    return;
  }
  editedForms.delete(form);
  approvedForm = form;
  form.requestSubmit(submitter);
  approvedForm = null;
}

/** Keeps `region` current, except while someone is using it. */
function startRefreshing(region) {
  const isInUse = () => region.querySelector('details[open], [aria-busy], :focus-visible, :active');
  setInterval(async () => {
    if (document.hidden || isInUse()) return;
    try {
      const fragment = await fetchFragment(location.href, region.id);
      if (!isInUse()) region.replaceChildren(...fragment.childNodes);
      region.classList.remove('is-outdated');
    } catch (error) {
      if (!(error instanceof SessionEndedError)) region.classList.add('is-outdated');
      else if (!isInUse() && !document.querySelector('dialog[open]')) location.reload();
    }
  }, region.dataset.refreshSeconds * 1000);
}

// Captures, so that a page's own submit listener sees `defaultPrevented`.
document.addEventListener(
  'submit',
  async (event) => {
    const form = event.target;
    if (form === approvedForm || !form.hasAttribute('data-check-session')) return;
    event.preventDefault();
    if (form.ariaBusy) return;
    form.ariaBusy = 'true';
    await submitWhenSafe(form, event.submitter);
    form.ariaBusy = null;
  },
  { capture: true },
);

document.addEventListener('input', ({ target }) => {
  if (target.form?.hasAttribute('data-guard-edits')) {
    editedForms.add(target.form);
  }
});

document.addEventListener('change', ({ target }) => {
  if (target.matches('[data-submit-on-change], [data-submit-on-change] *')) {
    target.form.requestSubmit();
  }
});

window.addEventListener('beforeunload', (event) => {
  if (editedForms.size > 0) {
    event.preventDefault();
  }
});

document.querySelectorAll('[data-refresh-seconds]').forEach(startRefreshing);
document.querySelector('[aria-invalid=true]')?.focus();
