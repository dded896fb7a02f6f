.illustration {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-control);
  background: var(--illustration-background);
  object-fit: contain;
}

.illustration-field {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;

  label {
    position: relative;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: var(--radius-control);
    appearance: none;
    cursor: pointer;

    &:checked {
      border: 2px solid var(--text-primary);
      box-shadow: inset 0 0 0 2px var(--surface);
    }
  }
}
