.exercise-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(156px, 20vw, 208px), 1fr));
  gap: 12px;
}

.exercise-card {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 12px;
  padding: 12px;

  img {
    width: 100%;
    aspect-ratio: 4 / 3;
    border-radius: var(--radius-control);
    background: var(--illustration-background);
    object-fit: contain;
  }

  .button {
    flex: 1;
    padding: 0 4px;
  }
}

.exercise-form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 16px 32px;
}

.upload-field {
  display: grid;
  gap: 8px 12px;

  .actions {
    justify-content: flex-start;
  }

  &[data-file-type='thumbnail'] {
    grid-template-columns: clamp(96px, 28%, 128px) minmax(0, 1fr);
    align-items: start;
  }
}

.upload-preview {
  position: relative;
  aspect-ratio: 3 / 2;
  border-radius: var(--radius-control);
  background: var(--surface-inset);

  > * {
    position: absolute;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    object-fit: contain;
  }

  img,
  video {
    background: var(--illustration-background);
  }
}

.drop-hint {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  border: 1px dashed var(--text-tertiary);
  text-align: center;
}

.upload-progress {
  display: grid;
  gap: 4px;
  margin-bottom: 4px;
  font-variant-numeric: tabular-nums;
}
