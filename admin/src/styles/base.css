*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: var(--text-primary);
  background: var(--background);
  font: 400 0.9375rem / 1.4 var(--font-body);
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font: 500 1.875rem / 1.15 var(--font-heading);
  letter-spacing: -1.1px;
}

h2 {
  font: 600 1.25rem / 1.2 var(--font-heading);
  letter-spacing: -0.4px;
}

:where(h1, h2) + p {
  margin-top: 4px;
  color: var(--text-secondary);
}

a,
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

.lucide {
  flex: none;
  width: 18px;
  height: 18px;
}

.label {
  color: var(--text-secondary);
  font: 700 0.6875rem / 1.3 var(--font-label);
  letter-spacing: 1.4px;
  text-transform: uppercase;
}

.row-title {
  font: 600 1rem / 1.3 var(--font-heading);
  letter-spacing: -0.2px;
  overflow-wrap: anywhere;
}

.caption {
  display: block;
  color: var(--text-tertiary);
  font-size: 0.8125rem;
}

.plain-link {
  display: grid;
  align-content: center;
  min-height: 44px;

  &:not(:hover) {
    text-decoration: none;
  }
}

.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@keyframes slide-in {
  from {
    opacity: 0;
    transform: translateY(8px);
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
