/* The start page and the record lists. */

.tile-group {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr));
  gap: 12px;
}

.tile-group > h2 {
  grid-column: 1 / -1;
}

.card.tile {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}

.tile > :nth-child(2), .record-text > :first-child {
  display: grid;
  flex: 1 1 180px;
  min-width: 0;
}

.tile > .icon, .record-list a > .icon {
  color: var(--text-secondary);
}

.button.icon-button {
  flex: none;
  padding: 0;
}

.list-tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
}

.search-form {
  display: flex;
  flex: 1 1 280px;
  gap: 8px;
}

.record-list {
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
  list-style: none;
}

.record-list li + li {
  border-top: 1px solid var(--border);
}

.record-list a {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 10px 16px 10px 10px;
  color: inherit;
  font-weight: inherit;
  outline-offset: -2px;
}

.record-list a:hover {
  background: var(--panel);
}

.record-text {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  min-width: 0;
}

.record-text .pill {
  white-space: normal;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary-text);
  object-fit: cover;
}

.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 12px;
}

.choice-buttons .plain {
  padding-inline: 12px;
}

@media (max-width: 699px) {
  .choice-buttons .button {
    flex-basis: 100%;
  }
}
