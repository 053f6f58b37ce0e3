// Checks a code without leaving the page, so that no keystroke of the next scan is lost.

import { fetchFragment } from './fetch-fragment.js';

const form = document.getElementById('scan-form');
const codeInput = form.elements.code;
const resultPanel = document.getElementById('scan-result');
let latestScanNumber = 0;

function cloneTemplate(id) {
  return document.getElementById(id).content.cloneNode(true);
}

async function checkCode(body) {
  const scanNumber = ++latestScanNumber;
  resultPanel.replaceChildren(cloneTemplate('scan-pending'));
  const result = await fetchFragment(form.action, resultPanel.id, { method: 'POST', body }).catch(
    () => cloneTemplate('scan-failed'),
  );
  // A late response must not replace the result of a later scan.
  if (scanNumber === latestScanNumber) {
    resultPanel.replaceChildren(...result.childNodes);
  }
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  if (codeInput.value.trim()) {
    void checkCode(new URLSearchParams(new FormData(form)));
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
