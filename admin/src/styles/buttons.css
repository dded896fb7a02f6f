.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: none;
  font: 700 0.8125rem / 1.25 var(--font-label);
  letter-spacing: 1.4px;
  text-decoration: none;
  text-transform: uppercase;
  white-space: nowrap;
  transition:
    background-color var(--duration-fast),
    opacity var(--duration-fast);

  &[data-size='small'] {
    min-height: 44px;
    padding: 0 12px;
    font: 500 0.875rem / 1.25 var(--font-body);
    letter-spacing: 0;
    text-transform: none;
  }

  &:hover:not(:disabled) {
    background: var(--hover-background, var(--surface-inset));
  }

  &[data-variant='primary'] {
    --hover-background: var(--text-secondary);
    color: var(--text-inverse);
    background: var(--text-primary);
  }

  &[data-variant='secondary'] {
    border-color: var(--border);
    color: var(--text-primary);
    background: var(--surface);
  }

  &[data-variant='ghost'] {
    color: var(--text-tertiary);
  }

  &[data-variant='danger'] {
    --hover-background: color-mix(in srgb, var(--error) 85%, var(--text-primary));
    color: var(--text-inverse);
    background: var(--error);
  }

  &:active,
  &[aria-disabled] {
    opacity: 0.6;
  }

  &:disabled {
    opacity: 0.4;
    cursor: default;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
}

.segmented-control {
  display: flex;
  min-width: 168px;
  border-radius: 10px;
  background: var(--border);

  label {
    position: relative;
    display: grid;
    flex: auto;
    place-items: center;
    min-height: var(--control-height);
    padding: 0 clamp(2px, 3vw - 8px, 16px);
    border: 3px solid transparent;
    border-radius: 10px;

    &:has(:checked) {
      color: var(--text-primary);
      background: var(--surface) padding-box;
    }
  }

  input {
    position: absolute;
    inset: -3px;
    width: auto;
    height: auto;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}
