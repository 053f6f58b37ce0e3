/* The values of LOOK.md, and the defaults of plain elements. */

:root {
  --page: #fff;
  --card: #fff;
  --panel: #f3f4f6;
  --border: #e5e7eb;
  --input-border: #8a93a3;
  --text: #111827;
  --text-secondary: #5b6472;
  --on-fill: #fff;
  --primary: #0a5bf0;
  --primary-text: #0a5bf0;
  --primary-tint: #eef4ff;
  --success-text: #075e39;
  --success-tint: #e4f6ec;
  --warning-text: #9a5b00;
  --warning-tint: #fff3d6;
  --danger-text: #c2330a;
  --danger-tint: #ffe9e1;
  --neutral-text: #4b5563;
  --neutral-tint: #f0f2f5;
  --green: #0b8450;
  --orange: #d63f08;
  --violet: #6447e8;
  --teal: #0a84a8;
  --pink: #c93aae;
  --scrim: rgb(11 17 32 / 55%);
  --shadow: 0 8px 28px rgb(11 17 32 / 16%);
  --radius: 16px;
  --control-height: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1120;
    --card: #131b2c;
    --panel: #1a2234;
    --border: #283248;
    --input-border: #66728c;
    --text: #f3f5f9;
    --text-secondary: #a3adbf;
    --primary: #1f66f2;
    --primary-text: #85b0ff;
    --primary-tint: #14244a;
    --success-text: #7be3b3;
    --success-tint: #0f3326;
    --warning-text: #f8ce7c;
    --warning-tint: #3a2b0c;
    --danger-text: #ffab91;
    --danger-tint: #421b10;
    --neutral-text: #c2c9d6;
    --neutral-tint: #252e42;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding-block: 96px 112px;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 0.9375rem/1.45 'IBM Plex Sans', system-ui, sans-serif;
  overflow-wrap: break-word;
}

h1, h2, h3, p, dl, dd, ul, figure {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.0625rem;
}

h3 {
  font-size: inherit;
}

h2, h3, strong {
  font-weight: 600;
}

a {
  color: var(--primary-text);
  font-weight: 600;
  text-decoration: none;
}

button, input, select, textarea {
  color: inherit;
  font: inherit;
}

button, summary {
  cursor: pointer;
}

:is(a, button, summary, .chip):active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

.secondary, .hint {
  color: var(--text-secondary);
}

.hint {
  font-size: 0.8125rem;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.nowrap {
  white-space: nowrap;
}

.success { --tone-text: var(--success-text); --tone-tint: var(--success-tint); }
.warning { --tone-text: var(--warning-text); --tone-tint: var(--warning-tint); }
.danger { --tone-text: var(--danger-text); --tone-tint: var(--danger-tint); }
.info { --tone-text: var(--primary-text); --tone-tint: var(--primary-tint); }
.neutral { --tone-text: var(--neutral-text); --tone-tint: var(--neutral-tint); }
