.icon {
  flex: none;
  width: 22px;
  height: 22px;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
}

a.card {
  color: inherit;
  font-weight: inherit;
}

a.card:hover {
  border-color: var(--primary-text);
}

.button, .chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--control-height);
  min-height: var(--control-height);
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--card);
  color: var(--text);
  font-weight: 600;
  cursor: pointer;
}

.button:hover, .chip:hover {
  border-color: var(--input-border);
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.chip:has(:checked) {
  border-color: var(--primary-text);
  background: var(--primary-tint);
  box-shadow: inset 0 0 0 1px var(--primary-text);
  color: var(--primary-text);
}

.button.primary, .chip[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-fill);
}

.button:is(.danger, .success, .warning, .info) {
  border-color: transparent;
  background: var(--tone-tint);
  color: var(--tone-text);
}

.button.plain {
  padding-inline: 0;
  border-color: transparent;
  background: none;
  color: var(--primary-text);
}

.chip {
  position: relative;
  white-space: nowrap;
}

.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.chip:has(:focus-visible) {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

.chip-row {
  display: flex;
  gap: 8px;
  margin: -4px -16px;
  padding: 4px 16px;
  overflow-x: auto;
  scrollbar-width: none;
}

.chip-row > * {
  flex: none;
}

.pill {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--tone-tint);
  color: var(--tone-text);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  background: var(--accent, var(--primary));
  color: var(--on-fill);
  mask: url('badge.svg') center / contain no-repeat;
}

.badge.green { --accent: var(--green); }
.badge.orange { --accent: var(--orange); }
.badge.violet { --accent: var(--violet); }
.badge.teal { --accent: var(--teal); }
.badge.pink { --accent: var(--pink); }

.alert {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--tone-tint);
  color: var(--tone-text);
  font-weight: 600;
}

.alert > p {
  flex: 1 1 180px;
  min-width: 0;
}

/* Stays in view for a few seconds when a redirect returns to a row further down the page. */
.flash {
  position: sticky;
  z-index: 1;
  animation: pin-flash 5s;
}

@keyframes pin-flash {
  from, to {
    top: 12px;
  }
}

.is-outdated::before {
  content: 'No connection. What you see here may be out of date.';
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--warning-tint);
  color: var(--warning-text);
  font-weight: 600;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 24px;
  border: 1px dashed var(--border);
  border-radius: var(--radius);
  text-align: center;
}

.empty-state .button {
  margin-top: 8px;
}

.empty-state .badge {
  width: 64px;
  height: 64px;
  margin-bottom: 4px;
}

.empty-state .badge .icon {
  width: 30px;
  height: 30px;
}

.details > div, .rows > li {
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px 16px;
  padding-block: 10px;
}

.details > div + div, .rows > li + li {
  border-top: 1px solid var(--border);
}

.details dt {
  flex: none;
  max-width: 60%;
  color: var(--text-secondary);
}

.details dd {
  margin-left: auto;
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}

.rows {
  padding: 0;
  list-style: none;
}

.table-frame {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th, td {
  padding: 12px 16px;
  text-align: left;
}

thead th {
  padding-block: 10px;
  background: var(--panel);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

tbody tr + tr {
  border-top: 1px solid var(--border);
}

td.actions .cluster {
  position: relative;
  justify-content: end;
}

tr:target {
  background: var(--primary-tint);
}

/* Makes the whole row the link's target. */
tr:has(.row-link) {
  position: relative;
}

.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

@media (min-width: 700px) {
  .even-columns, .day-list {
    table-layout: fixed;
  }

  .day-list th:is(:nth-child(1), :nth-child(3)) {
    width: 84px;
  }

  .day-list th:nth-child(4) {
    width: 130px;
  }

  .day-list th:last-child {
    width: min(264px, 28vw);
  }
}

.sheet {
  width: min(440px, 100%);
  max-width: none;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  color: inherit;
  box-shadow: var(--shadow);
}

dialog.sheet::backdrop {
  background: var(--scrim);
}

#session:not(.is-unreachable) .unreachable-alert {
  display: none;
}

.sheet .question {
  font-size: 1.0625rem;
  font-weight: 600;
}

@media (max-width: 699px) {
  .card {
    padding: 16px;
  }

  .sheet {
    width: 100%;
    max-height: 90dvh;
    margin: auto 0 0;
    padding: 20px 16px calc(20px + env(safe-area-inset-bottom));
    border-radius: 24px 24px 0 0;
  }

  thead {
    display: none;
  }

  tbody tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    padding: 14px 16px;
  }

  td {
    padding: 0;
  }

  td:empty {
    display: none;
  }

  td[data-label] {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    text-align: right;
    overflow-wrap: anywhere;
  }

  td[data-label]::before {
    content: attr(data-label);
    flex: none;
    color: var(--text-secondary);
    font-weight: 400;
  }

  td.actions .cluster {
    justify-content: start;
  }
}
