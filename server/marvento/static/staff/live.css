.tabs {
  display: flex;
  gap: clamp(14px, 3.6vw, 24px);
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--border);
  scrollbar-width: none;
}

.tabs a {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  border-bottom: 2px solid transparent;
  color: var(--text-secondary);
}

.tabs a[aria-current] {
  border-color: var(--primary-text);
  color: var(--primary-text);
}

.board {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.board-row {
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
}

.board-row:is([open], :target) {
  border-color: var(--primary-text);
}

.board-row summary {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 68px;
  padding: 10px;
  border-radius: inherit;
  list-style: none;
}

.board-row summary::-webkit-details-marker {
  display: none;
}

.board-row summary img {
  flex: none;
  border-radius: 12px;
  object-fit: cover;
}

.board-row summary .pill {
  max-width: 27vw;
  border-radius: 12px;
  text-align: center;
  white-space: normal;
}

.board-row summary .icon {
  width: 18px;
  color: var(--text-secondary);
}

.board-row[open] summary .icon {
  rotate: 180deg;
}

.board-row > .stack {
  padding: 14px;
  border-top: 1px solid var(--border);
}

.board-name {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
}

.board-name .is-overridden {
  color: var(--primary-text);
}

.board-name .is-stale {
  color: var(--danger-text);
}

.wait-choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(clamp(44px, 12vw, 88px), 1fr));
  gap: 6px;
}

.wait-choices .button {
  padding: 0;
}
