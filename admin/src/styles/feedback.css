.tag {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px 3px 8px;
  border-radius: var(--radius-round);
  font-size: 0.75rem;
  font-weight: 500;
  white-space: nowrap;

  .lucide {
    width: 13px;
    height: 13px;
  }
}

.alert {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px;
  border-radius: var(--radius-control);
  font-size: 0.875rem;
  font-weight: 500;
}

.toast {
  position: fixed;
  inset: auto 0 24px;
  z-index: 2;
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  max-width: min(560px, 100vw - 40px);
  margin-inline: auto;
  padding: 14px 20px 14px 16px;
  border-radius: var(--radius-card);
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
  font-weight: 500;
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: slide-in var(--duration-normal) ease-out;

  &:not([data-tone]) {
    color: var(--text-inverse);
    background: var(--text-primary);
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  padding: 56px 24px;
  text-align: center;

  .avatar {
    width: 56px;
    height: 56px;
    margin-bottom: 16px;
  }

  .avatar .lucide {
    width: 24px;
    height: 24px;
  }

  p {
    max-width: 44ch;
  }

  .button {
    margin-top: 20px;
  }
}

.skeleton > div {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  animation: pulse 900ms ease-in-out infinite alternate;

  &::before,
  &::after {
    content: '';
    border-radius: var(--radius-round);
    background: var(--surface-inset);
  }

  &::before {
    width: 40px;
    height: 40px;
  }

  &::after {
    width: 55%;
    height: 14px;
  }

  &:nth-child(even)::after {
    width: 35%;
  }
}

[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity var(--duration-normal) var(--duration-normal);
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-round);
  background: var(--border);
  appearance: none;

  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    border-radius: var(--radius-round);
    background: var(--training-fill);
  }

  &::-moz-progress-bar {
    border-radius: var(--radius-round);
    background: var(--training-fill);
  }
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
