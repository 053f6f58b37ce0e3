@import url('../fonts/fonts.css');

/* The values follow the app's constants/theme.ts. */
:root {
  --page: #ffffff;
  --panel: #f3f4f6;
  --border: #e5e7eb;
  --field-border: #8a93a2;
  --text: #111827;
  --secondary-text: #5b6472;
  --primary: #0a5bf0;
  --primary-text: #0a5bf0;
  --on-primary: #ffffff;
  --success: #0b8450;
  --warning: #d63f08;
  --error-text: #c2330a;
  --error-tint: #ffe9e1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1120;
    --panel: #1a2234;
    --border: #283248;
    --field-border: #6b768c;
    --text: #f3f5f9;
    --secondary-text: #a3adbf;
    --primary: #1f66f2;
    --primary-text: #85b0ff;
    --error-text: #ffab91;
    --error-tint: #421b10;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px max(16px, env(safe-area-inset-bottom));
  background: var(--page);
  color: var(--text);
  font: 0.9375rem/1.4 'IBM Plex Sans', system-ui, sans-serif;
  overflow-wrap: break-word;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

svg {
  flex: none;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 14px 0;
}

.wordmark {
  color: var(--primary-text);
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.04em;
}

.secure {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.secure svg {
  width: 16px;
  stroke-width: 2;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.summary {
  padding: 16px;
  border-radius: 20px;
  background: var(--panel);
}

.summary h1 {
  margin-bottom: 8px;
  font-size: 1.25rem;
  line-height: 1.25;
}

dl > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 3px 0;
}

dt {
  color: var(--secondary-text);
}

dd {
  min-width: 0;
  font-weight: 600;
  text-align: right;
}

.total {
  margin-top: 10px;
  padding: 10px 0 0;
  border-top: 2px dashed var(--border);
}

.total dd {
  font-size: 1.5rem;
  font-weight: 700;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 12px;
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--field-border);
  border-radius: 16px;
  background: none;
  color: inherit;
  font: inherit;
  /* iOS zooms into a focused field whose text is smaller than 16 px. */
  font-size: 1.0625rem;
}

input::placeholder {
  color: var(--secondary-text);
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error-text);
  outline-color: var(--error-text);
}

.field-error {
  margin-top: 6px;
  color: var(--error-text);
  font-size: 0.8125rem;
}

.banner {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--error-tint);
  color: var(--error-text);
}

.button {
  padding: 15px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled,
.text-link:active {
  opacity: 0.75;
}

.note {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}

.text-link {
  margin-top: -8px;
  padding: 12px;
  color: var(--primary-text);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.result {
  flex: 1;
}

.result-text {
  margin: auto 0;
  text-align: center;
}

.result h1 {
  margin: 16px 0 8px;
  font-size: 1.5rem;
  line-height: 1.25;
}

.result p {
  margin: 0 16px 24px;
  color: var(--secondary-text);
}

.badge {
  width: 104px;
  color: var(--on-primary);
  stroke-width: 5;
}

.badge-shape {
  fill: var(--warning);
  stroke: none;
}

.paid .badge-shape {
  fill: var(--success);
}

.checking .badge-shape,
.refunded .badge-shape {
  fill: var(--primary);
}
