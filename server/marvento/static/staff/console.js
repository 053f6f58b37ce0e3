// Behaviour shared by every console page. Each page also works without it.

import { fetchFragment } from './fetch-fragment.js';

const confirmationDialog = document.getElementById('confirmation');
const editedForms = new Set();

function askConfirmation(form, submitter) {
  confirmationDialog.querySelector('.question').textContent = form.dataset.confirm;
  confirmationDialog.querySelector('[value=confirm]').textContent = submitter.textContent.trim();
  confirmationDialog.returnValue = '';
  confirmationDialog.onclose = () => {
    if (confirmationDialog.returnValue === 'confirm') {
      form.dataset.isConfirmed = 'true';
      form.requestSubmit(submitter);
      delete form.dataset.isConfirmed;
    }
  };
  confirmationDialog.showModal();
}

/** Keeps `region` current, except while someone is using it. */
function startRefreshing(region) {
  const isInUse = () => region.querySelector('details[open], :focus-visible, :active');
  setInterval(async () => {
    if (document.hidden || isInUse()) return;
    try {
      const fragment = await fetchFragment(location.href, region.id);
      if (!isInUse()) region.replaceChildren(...fragment.childNodes);
      region.classList.remove('is-outdated');
    } catch {
      region.classList.add('is-outdated');
    }
  }, region.dataset.refreshSeconds * 1000);
}

// Captures, so that a page's own submit listener sees `defaultPrevented`.
document.addEventListener(
  'submit',
  (event) => {
    const form = event.target;
    if (form.dataset.confirm && !form.dataset.isConfirmed) {
      event.preventDefault();
      askConfirmation(form, event.submitter);
    } else {
      editedForms.delete(form);
    }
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
