fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}

.field-error {
  color: var(--error);
  font-size: 0.8125rem;
  font-weight: 500;
}

.control {
  min-height: var(--control-height);
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background-color: var(--surface);
  /* Safari on iOS zooms the page when a focused field's text is under 16px. */
  font-size: 1rem;
  line-height: 1.35;

  &::placeholder {
    color: var(--text-tertiary);
  }

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--error);
    outline-color: var(--error);
  }
}

textarea.control {
  resize: vertical;
}

select.control {
  padding-right: 40px;
  background: var(--surface) url('../assets/chevron.svg') no-repeat right 12px center;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}

.search-field {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;

  .lucide {
    position: absolute;
    left: 14px;
    color: var(--text-tertiary);
    pointer-events: none;
  }

  .control {
    padding-left: 42px;
  }
}

.checkbox,
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;

  input {
    flex: none;
    width: 18px;
    height: 18px;
    accent-color: var(--text-primary);
  }
}

.options {
  display: grid;
  gap: 8px;
}

.option {
  flex-wrap: wrap;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);

  &:hover {
    background: var(--surface-inset);
  }

  &:has(:checked) {
    border-color: var(--text-primary);
    box-shadow: inset 0 0 0 1px var(--text-primary);
  }

  .identity {
    flex: 99 1 160px;
  }

  .coach-load {
    flex: 1 0 96px;
  }
}
