/* The page frame: a sidebar on a desktop, a floating tab bar on a phone. */

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.cluster.spread {
  justify-content: space-between;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(240px, 100%), 1fr));
  gap: 16px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 24px;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 1200px;
  margin-left: 248px;
  padding: 32px 40px 64px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-header > * {
  min-width: 0;
}

.page-header > :empty {
  display: none;
}

.page-header p:not(:empty) {
  margin-top: 4px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: var(--control-height);
  margin: -12px 0 0 -6px;
}

.centered-page {
  display: grid;
  grid-template-columns: minmax(0, 400px);
  place-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 16px 16px 12dvh;
  background: linear-gradient(var(--primary-tint), var(--page) 70%);
}

.centered-page .brand {
  justify-content: center;
}

.centered-page .card {
  padding: 28px 24px;
}

.centered-page .empty-state {
  padding: 8px 0 0;
  border: 0;
}

.centered-page:has(.empty-state) h1 {
  text-align: center;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 3;
}

.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 700;
}

.brand img {
  margin-right: 4px;
  border-radius: 10px;
}

.brand span {
  color: var(--text-secondary);
  font-weight: 400;
}

.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 248px;
  padding: 28px 16px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
}

.sidebar .brand {
  padding-inline: 8px;
}

.navigation-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 0;
  border-radius: 999px;
  background: none;
  color: var(--text-secondary);
  font-weight: 600;
}

.navigation-link:hover {
  color: var(--text);
}

.navigation-link[aria-current], .navigation-link:has(+ .more-menu [aria-current]) {
  background: var(--primary-tint);
  color: var(--primary-text);
}

.account {
  display: grid;
  gap: 12px;
  margin-top: auto;
  padding: 16px 8px 0;
  border-top: 1px solid var(--border);
  font-size: 0.8125rem;
  overflow-wrap: anywhere;
}

.account p {
  display: grid;
}

.tab-bar {
  display: none;
}

@media (max-width: 899px) {
  h1 {
    font-size: 1.5rem;
  }

  .sidebar {
    display: none;
  }

  .page {
    gap: 16px;
    margin-left: 0;
    padding: 20px 16px calc(104px + env(safe-area-inset-bottom));
  }

  .tab-bar {
    position: fixed;
    inset: auto 12px calc(12px + env(safe-area-inset-bottom));
    z-index: 2;
    display: flex;
    padding: 6px;
    border: 1px solid var(--border);
    border-radius: 999px;
    background: var(--card);
    box-shadow: var(--shadow);
  }

  .tab-bar > .navigation-link {
    flex: 1;
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    min-height: 52px;
    padding: 0;
    font-size: 0.6875rem;
    white-space: nowrap;
  }

  /* Fills the screen, so that a tap outside the sheet cannot reach a button under the scrim. */
  .more-menu:popover-open {
    display: flex;
    flex-direction: column;
    width: 100%;
    height: 100%;
    padding: 0;
    border: 0;
    background: var(--scrim);
    color: inherit;
  }

  .more-menu > button {
    flex: 1 0 var(--control-height);
    border: 0;
    background: none;
  }

  .more-menu .sheet {
    margin-inline: auto;
    overflow-y: auto;
  }

  .tab-bar .account {
    margin-top: 12px;
  }
}
