.schedule {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  align-items: start;
  gap: 24px;
}

.month {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 4px;
  text-align: center;
}

.day {
  display: grid;
  align-content: start;
  min-height: 72px;
  padding: 6px 0;
  border: 0;
  border-radius: 12px;
  background: var(--primary-tint);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.day strong {
  margin-bottom: 2px;
  font-size: 0.9375rem;
}

.day span + span {
  color: var(--text-secondary);
}

.day.is-empty {
  background: var(--neutral-tint);
  color: var(--neutral-text);
}

.day.is-sold-out {
  background: var(--danger-tint);
  color: var(--danger-text);
}

.day[aria-current] {
  box-shadow: inset 0 0 0 2px var(--primary-text);
}

.day:disabled {
  opacity: 0.45;
  cursor: default;
}

.day[aria-pressed='true'], .day[aria-pressed='true'] span {
  background: var(--primary);
  color: var(--on-fill);
}

.range-values {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(90px, 1fr));
  gap: 12px;
}

@media (max-width: 1199px) {
  .schedule {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 699px) {
  .month {
    gap: 2px;
    margin-inline: -12px;
  }
}
