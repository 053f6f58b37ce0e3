.figure {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.park-card {
  display: grid;
  align-content: start;
  gap: 8px;
  padding: 16px;
  overflow: hidden;
}

.park-card img {
  width: calc(100% + 32px);
  height: 112px;
  margin: -16px -16px 4px;
  object-fit: cover;
}

.card-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 16px;
}

.card-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
}

.card-header h2 {
  flex: 1;
}

.rows.scrollable {
  max-height: 290px;
  overflow-y: auto;
}

.rows > li:has(a) {
  position: relative;
  min-height: var(--control-height);
}

.rows a {
  color: inherit;
}

.rows a:hover {
  color: var(--primary-text);
}

.rows a::after {
  content: '';
  position: absolute;
  inset: 0;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--neutral-tint);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--primary);
}

progress::-moz-progress-bar {
  background: var(--primary);
}

@media (max-width: 699px) {
  .park-card img {
    height: 72px;
  }
}
