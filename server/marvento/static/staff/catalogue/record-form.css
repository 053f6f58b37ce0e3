.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(190px, 100%), 1fr));
  gap: 16px 12px;
}

.field-grid > :is(fieldset, .wide, .item-buttons) {
  grid-column: 1 / -1;
}

.field-grid .translations textarea {
  min-height: 148px;
  field-sizing: content;
}

.field-grid > .field:has(> .choice) {
  align-self: center;
  margin-block: -4px;
}

.record-id {
  display: inline-block;
}

.child-list .cluster {
  min-height: var(--control-height);
}

.no-rows {
  padding: 25px 16px;
  border: 1px dashed var(--border);
  border-radius: var(--radius);
}

.save-bar {
  position: sticky;
  bottom: 16px;
  z-index: 1;
  justify-self: end;
}

.save-bar .button {
  min-height: 52px;
  padding-inline: 24px;
  box-shadow: var(--shadow);
}

.item-buttons {
  display: flex;
  justify-content: end;
}

/* Photos */

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  gap: 12px;
}

.photo {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--radius);
}

.photo :is(img, canvas) {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  background: var(--panel);
  object-fit: cover;
}

.photo .item-buttons {
  justify-content: space-evenly;
}

.photo [data-action^='move'] .icon {
  rotate: -90deg;
}

.photo figcaption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: 12px;
  line-height: 1.2;
}

.photo-input {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  min-height: 140px;
  border: 1px dashed var(--primary-text);
  border-radius: var(--radius);
  background: var(--primary-tint);
  color: var(--primary-text);
  font-weight: 600;
}

.photo-input:has(:focus-visible) {
  outline: 2px solid var(--primary-text);
}

/* Covers its label, so that files can also be dropped on it. */
.photo-input input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

/* Map */

.map-frame {
  position: relative;
}

.map-viewport {
  max-height: min(420px, 50svh);
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--panel);
}

.map-canvas {
  position: relative;
  min-width: 100%;
  cursor: crosshair;
}

.map-canvas img {
  display: block;
  width: 100%;
  user-select: none;
}

.map-marker {
  position: absolute;
  width: 28px;
  height: 28px;
  border: 3px solid var(--on-fill);
  border-radius: 50% 50% 0;
  background: radial-gradient(var(--on-fill) 24%, var(--primary) 28%);
  box-shadow: 2px 2px 6px var(--scrim);
  pointer-events: none;
  /* Puts the square corner on the position, pointing down. */
  transform-origin: 100% 100%;
  translate: -100% -100%;
  rotate: 45deg;
}

.map-zoom {
  position: absolute;
  top: 12px;
  right: 20px;
  display: grid;
  gap: 8px;
  font-size: 1.25rem;
}

/* Menus */

.menu-sections {
  counter-reset: section;
}

.menu-sections > .button {
  justify-self: start;
}

.menu-section-heading::after {
  content: ' ' counter(section);
}

.menu-sections > section {
  counter-increment: section;
}

.dish {
  border-top: 1px solid var(--border);
}

.dish summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding-block: 6px;
}

.dish summary strong {
  flex: 1;
  min-width: 0;
}

.dish[open] summary .icon {
  rotate: 180deg;
}

@media (min-width: 700px) {
  .field-grid > .field:has(> .long-input) {
    grid-column: span 2;
  }
}

@media (max-width: 899px) {
  .save-bar {
    bottom: calc(88px + env(safe-area-inset-bottom));
  }

  .field-grid .translations textarea {
    min-height: 112px;
  }
}
