// Formats and validates the card fields. The form also works without this script.

const form = document.querySelector('form');
const button = form.querySelector('button');
const idleLabel = button.textContent;

const fields = [
  { input: form.elements.card_number, format: formatCardNumber, isValid: isValidCardNumber },
  { input: form.elements.card_expiry, format: formatExpiry, isValid: isValidExpiry },
  { input: form.elements.card_cvc, format: extractDigits, isValid: (cvc) => /^\d{3,4}$/.test(cvc) },
];

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

function formatCardNumber(text) {
  return extractDigits(text).replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** Accepts `430`, `4/30`, `0430` and the `04/2030` of autofill, and returns `04/30`. */
function formatExpiry(text) {
  const digits = extractDigits(text.replace(/^([2-9]|1(?=\s*\/))/, '0$1'));
  const year = digits.length === 6 ? digits.slice(4) : digits.slice(2);
  return year ? `${digits.slice(0, 2)}/${year}` : digits;
}

/** Checks the length and the Luhn checksum. */
function isValidCardNumber(text) {
  const digits = [...extractDigits(text)].reverse().map(Number);
  const checksum = digits
    .map((digit, index) => (index % 2 === 1 ? digit * 2 : digit))
    .reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0);
  return digits.length >= 13 && digits.length <= 19 && checksum % 10 === 0;
}

function isValidExpiry(text) {
  const match = /^(0[1-9]|1[0-2])\/(\d\d)$/.exec(text);
  if (!match) return false;
  const startOfNextMonth = new Date(2000 + Number(match[2]), Number(match[1]));
  return startOfNextMonth > new Date();
}

function setErrorVisible(input, isVisible) {
  input.setAttribute('aria-invalid', String(isVisible));
  document.getElementById(`${input.id}_error`).hidden = !isVisible;
}

function setBusy(isBusy) {
  button.disabled = isBusy;
  button.textContent = isBusy ? button.dataset.busyLabel : idleLabel;
}

for (const { input, format } of fields) {
  input.addEventListener('input', () => {
    setErrorVisible(input, false);
    // Assigning a value moves the caret to the end, so edits in the middle stay as typed.
    if (input.selectionStart === input.value.length) input.value = format(input.value);
  });
}

form.noValidate = true;
form.addEventListener('submit', (event) => {
  for (const { input, format, isValid } of fields) {
    input.value = format(input.value);
    setErrorVisible(input, !isValid(input.value));
  }
  const invalidInput = form.querySelector('[aria-invalid="true"]');
  if (invalidInput) {
    event.preventDefault();
    invalidInput.focus();
  } else {
    setBusy(true);
  }
});

// The back-forward cache restores the page with the button disabled.
window.addEventListener('pageshow', () => setBusy(false));
