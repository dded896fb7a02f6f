.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  font: 600 0.8125rem / 1 var(--font-heading);
}

.identity {
  display: flex;
  align-items: center;
  gap: 12px;
}

.identity-text {
  min-width: 0;
  overflow-wrap: anywhere;
}

.coach-load {
  display: grid;
  gap: 6px;
  min-width: 96px;
  color: var(--text-primary);
  font: 600 0.875rem / 1.2 var(--font-heading);
  white-space: nowrap;
}

.coach-filter {
  display: grid;
  grid-auto-columns: minmax(148px, 250px);
  grid-auto-flow: column;
  gap: 12px;
  /* The padding keeps the focus outline inside the scroll container. */
  margin: -4px;
  padding: 4px;
  overflow-x: auto;

  button {
    display: grid;
    gap: 6px;
    padding: 16px;
    text-align: left;
    transition: border-color var(--duration-fast);

    &:hover {
      border-color: var(--text-tertiary);
    }

    &[aria-pressed='true'] {
      border-color: var(--text-primary);
      box-shadow: inset 0 0 0 1px var(--text-primary);
    }
  }

  .label {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .coach-load {
    gap: 10px;
    font-size: 1.375rem;
    letter-spacing: -0.6px;
  }
}

.account-settings {
  max-width: 720px;
  padding: 0;

  li {
    padding: 16px;
  }

  li + li {
    border-top: 1px solid var(--border);
  }
}

.account-settings li,
.report-card :is(header, footer) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;

  > :first-child {
    margin-right: auto;
  }
}

.report-card {
  padding: 20px;

  blockquote {
    padding: 16px;
    border-radius: var(--radius-control);
    background: var(--surface-inset);
    white-space: pre-wrap;
  }

  .button {
    flex: 1;
  }
}
