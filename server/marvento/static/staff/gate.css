.park-choice {
  padding: 0;
  overflow: hidden;
}

.park-choice img {
  display: block;
  width: 100%;
  aspect-ratio: 5 / 2;
  object-fit: cover;
}

.park-choice .cluster {
  padding: 16px;
}

.scan-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 8px;
}

.scan-form .button {
  min-height: 60px;
}

.scan-form .code-input {
  font-size: clamp(1rem, 4.4vw, 1.5rem);
  letter-spacing: 0.04em;
}

.scan-result {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: min(52dvh, 460px);
  padding: 24px 16px;
  border-radius: 24px;
  background: var(--panel);
  text-align: center;
}

.scan-result > .icon {
  width: 88px;
  height: 88px;
}

.scan-result h2 {
  font-size: clamp(2.25rem, 11vw, 4.5rem);
  font-weight: 700;
  line-height: 1.1;
}

.scan-result p {
  max-width: 36ch;
  font-size: 1.25rem;
  font-weight: 600;
}

.scan-result footer {
  display: grid;
  justify-items: center;
  gap: 12px;
  margin-top: 12px;
}

.scan-result.is-valid {
  background: var(--green);
  color: var(--on-fill);
}

.scan-result.is-refused {
  background: var(--orange);
  color: var(--on-fill);
}

.scan-result.is-pending {
  color: var(--text-secondary);
}

.scan-result.is-failed {
  background: var(--warning-tint);
  color: var(--warning-text);
}
