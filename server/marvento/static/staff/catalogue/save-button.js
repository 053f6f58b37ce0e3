// Disables Save while photos upload, so that a second click does not add the record twice.

const button = document.querySelector('.save-bar button');

button.form.addEventListener('submit', ({ defaultPrevented }) => {
  button.disabled = !defaultPrevented;
});

// The back button can restore the page in its disabled state.
window.addEventListener('pageshow', () => {
  button.disabled = false;
});
