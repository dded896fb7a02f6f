/* The values mirror src/theme/tokens.ts of the phone app. */
:root {
  color-scheme: light dark;

  --background: light-dark(#e8ece9, #0f1618);
  --surface: light-dark(#ffffff, #1a2325);
  --surface-inset: light-dark(#f1f4f2, #232e30);
  --border: light-dark(#d3dad6, #2e3a3c);
  --scrim: light-dark(rgb(15 22 24 / 45%), rgb(0 0 0 / 65%));
  --text-primary: light-dark(#0f1618, #eef2f0);
  --text-secondary: light-dark(#3b484a, #c2ccc9);
  --text-tertiary: light-dark(#5a6666, #98a5a3);
  --text-inverse: light-dark(#ffffff, #0f1618);
  --training-fill: light-dark(#c15a39, #db7652);
  --training-text: light-dark(#a24428, #ee9c7e);
  /* Bundled thumbnails are transparent, and drawn for the light tint in both schemes. */
  --illustration-background: #f7e6df;
  --error: light-dark(#b00020, #ff8a93);

  --font-heading: 'Space Grotesk', system-ui, sans-serif;
  --font-label: 'Archivo', system-ui, sans-serif;
  --font-body: 'DM Sans', system-ui, sans-serif;

  --radius-control: 8px;
  --radius-card: 12px;
  --radius-sheet: 20px;
  --radius-round: 999px;
  --control-height: 48px;
  --duration-fast: 120ms;
  --duration-normal: 200ms;
}

[data-tone='training'] {
  color: var(--training-text);
  background: light-dark(#f7e6df, #38231c);
}

[data-tone='nutrition'] {
  color: light-dark(#2f6a62, #86c9bf);
  background: light-dark(#dfeeeb, #17312e);
}

[data-tone='habit'] {
  color: light-dark(#755a2c, #ddbd84);
  background: light-dark(#f3ebda, #322a19);
}

[data-tone='body'] {
  color: light-dark(#406382, #9dbfdd);
  background: light-dark(#e1eaf3, #1b2a38);
}

[data-tone='neutral'] {
  color: var(--text-secondary);
  background: var(--surface-inset);
}

[data-tone='error'] {
  color: var(--error);
  background: light-dark(#fbe7ea, #3a1d21);
}
