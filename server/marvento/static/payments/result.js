// Long enough to read the result. Browsers that block the redirect still have the button.
const REDIRECT_DELAY_MS = 1500;

setTimeout(() => location.replace(document.getElementById('app-link').href), REDIRECT_DELAY_MS);
