// Checks a code without leaving the page, so that no keystroke of the next scan is lost.

import { fetchFragment, SessionEndedError } from './fetch-fragment.js';
import { ensureSession } from './session.js';

const form = document.getElementById('scan-form');
const codeInput = form.elements.code;
const resultPanel = document.getElementById('scan-result');
let latestScanNumber = 0;

function cloneTemplate(id) {
  return document.getElementById(id).content.cloneNode(true);
}

function postCode(code) {
  const body = new URLSearchParams({ csrf_token: form.elements.csrf_token.value, code });
  return fetchFragment(form.action, resultPanel.id, { method: 'POST', body });
}

async function fetchResult(code) {
  try {
    return await postCode(code);
  } catch (error) {
    if (error instanceof SessionEndedError && (await ensureSession())) return postCode(code);
    throw error;
  }
}

async function checkCode(code) {
  const scanNumber = ++latestScanNumber;
  resultPanel.replaceChildren(cloneTemplate('scan-pending'));
  const result = await fetchResult(code).catch(() => cloneTemplate('scan-failed'));
  // A late response must not replace the result of a later scan.
  if (scanNumber === latestScanNumber) {
    resultPanel.replaceChildren(...result.childNodes);
  }
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  if (codeInput.value.trim()) {
    void checkCode(codeInput.value);
  }
  codeInput.value = '';
  codeInput.focus();
});

// A scanner types into whatever has the focus.
document.addEventListener('keydown', ({ key, ctrlKey, metaKey }) => {
  if (/^\w$/.test(key) && !ctrlKey && !metaKey) {
    codeInput.focus();
  }
});
