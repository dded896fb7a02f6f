.console {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
}

.skip-link:not(:focus) {
  translate: 0 -80px;
}

.skip-link {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 2;
}

.logo {
  display: flex;
  align-items: center;
  gap: 4px;
  font: 600 1.5rem / 1 var(--font-heading);
  letter-spacing: -0.6px;

  .label {
    margin: 4px 0 0 6px;
    color: var(--text-tertiary);
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 28px;
  height: 100dvh;
  padding: 32px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);

  .logo {
    padding-left: 6px;
  }

  a {
    border-radius: var(--radius-control);
    text-decoration: none;
    transition: background-color var(--duration-fast);

    &:hover,
    &[aria-current] {
      color: var(--text-primary);
      background: var(--surface-inset);
    }
  }
}

.navigation {
  display: grid;
  align-content: start;
  gap: 4px;

  a {
    position: relative;
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    padding: 0 12px;
    color: var(--text-secondary);
    font-weight: 500;

    &[aria-current] .lucide {
      color: var(--training-text);
    }
  }
}

.badge {
  min-width: 20px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: var(--radius-round);
  color: var(--text-inverse);
  background: var(--text-primary);
  font: 600 0.75rem / 20px var(--font-heading);
  text-align: center;
}

.account-link {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  padding: 8px;

  .lucide {
    color: var(--text-tertiary);
  }

  .identity-text > * {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.page {
  width: 100%;
  max-width: 1240px;
  margin-inline: auto;
  padding: 32px clamp(16px, 4vw, 40px) 88px;
  outline: none;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 8px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;

  > * {
    flex: 1 1 auto;
  }

  .search-field {
    flex: 999 1 280px;
  }
}

.centered-page {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 20px 20px 10vh;

  .logo {
    justify-content: center;
  }
}

.auth-card {
  padding: clamp(20px, 5vw, 32px);
  padding-bottom: 16px;

  form {
    gap: 20px;
    margin-top: 4px;
  }
}

@media (width < 860px) {
  .console {
    display: block;
  }

  .sidebar {
    position: static;
    grid-template: auto auto / 1fr auto;
    gap: 0;
    height: auto;
    padding: 4px 8px 8px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  .navigation {
    grid-area: 2 / span 2;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 0;

    a {
      flex-direction: column;
      gap: 4px;
      padding: 10px 0 6px;
      font-size: 0.75rem;
    }
  }

  .badge {
    position: absolute;
    top: 2px;
    left: calc(50% + 8px);
  }

  .account-link :is(.identity-text, .lucide) {
    display: none;
  }

  .page {
    padding-top: 20px;
  }
}
