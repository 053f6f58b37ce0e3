fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.field-label, legend {
  font-weight: 600;
}

.field-label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 23px;
}

legend {
  margin-bottom: 6px;
  padding: 0;
}

input:not([type='checkbox'], [type='radio']), select, textarea {
  width: 100%;
  min-height: var(--control-height);
  padding: 9px 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--card);
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
  text-overflow: ellipsis;
}

select:not([multiple]) {
  padding-right: 40px;
  background: var(--card) url('select-arrow.svg') right 12px center / 18px no-repeat;
  appearance: none;
}

textarea {
  min-height: 96px;
  resize: vertical;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

.field [aria-invalid='true'] {
  border-color: var(--danger-text);
  outline-color: var(--danger-text);
}

.field-messages:empty {
  display: none;
}

.field-error {
  color: var(--danger-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.choice {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}

.field .code-input {
  min-height: 60px;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-align: center;
  text-transform: uppercase;
}

.translations {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(190px, 100%), 1fr));
  gap: 12px;
}

.translations label {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.inline-form {
  display: inline-flex;
}

/* Fields and their button on one line. */
.form-row {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}

.form-row > .field {
  flex: 1 1 160px;
}

.form-row > .button {
  margin-top: 29px;
}

@media (max-width: 699px) {
  .form-row > .field {
    flex-basis: 136px;
  }

  .form-row > .field:has([type='email']) {
    flex-basis: 100%;
  }

  .form-row > .field + .field + .button {
    flex-basis: 100%;
    margin-top: 0;
  }
}
