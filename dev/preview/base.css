:root {
  --text: light-dark(#1c1c1e, #ffffff);
  --text-secondary: light-dark(#6c6c70, #a1a1a6);
  --background: light-dark(#f2f2f6, #000000);
  --surface: light-dark(#ffffff, #1c1c1e);
  --overlay: light-dark(#f7f7f8, #2c2c2e);
  --fill: light-dark(#eeeff1, #38383a);
  --separator: light-dark(#d8d8dc, #48484a);
  --action: light-dark(#0074ad, #3cc2ff);
  --on-action: light-dark(#ffffff, #002233);
  --warning: light-dark(#8a5300, #ffc25c);
  --danger: light-dark(#d70015, #ff6961);
}

/*
 * Inter stands in for the phone's system font, with that font's tracking and without the alternates
 * that turn "3x4" into a product. Phones show no permanent scroll bars.
 */
* {
  box-sizing: border-box;
  font-family: 'Inter Variable', sans-serif !important;
  font-variant-ligatures: no-contextual !important;
  letter-spacing: -0.016em;
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--text);
  -webkit-font-smoothing: antialiased;
}

/* Zero specificity, so that every class overrides it. */
:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: inherit;
  cursor: pointer;
}
