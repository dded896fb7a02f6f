body:has(.dialog) {
  overflow: hidden;
}

.dialog {
  --padding: clamp(16px, 4vw, 24px);

  width: 520px;
  max-width: calc(100vw - 24px);
  max-height: calc(100dvh - 24px);
  margin: auto;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
  color: inherit;
  background: var(--surface);
  box-shadow: 0 24px 64px rgb(0 0 0 / 25%);
  animation: slide-in var(--duration-normal) ease-out;

  &[open],
  form {
    display: flex;
    flex-direction: column;
    min-height: 0;
  }

  &::backdrop {
    background: var(--scrim);
  }
}

.dialog-wide {
  width: 960px;
}

.dialog-header {
  padding: var(--padding) var(--padding) 12px;
}

.dialog-body {
  padding: 8px var(--padding) 20px;
  overflow-y: auto;
  border-bottom: 1px solid var(--border);
}

.dialog-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 12px;
  padding: 16px var(--padding);

  .alert {
    width: 100%;
  }

  @media (width < 560px) {
    .button {
      flex: 1;
    }
  }
}
