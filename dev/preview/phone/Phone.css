:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  /* Above React Native Web's modals. */
  --system-layer: 10000;
}

/* Phones with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* Tablets. */
@media (min-width: 601px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

/* A page cannot set env(safe-area-inset-*), so override the padding of whatever uses them. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A phone shows the caret alone in a focused field. */
input,
textarea {
  outline: none;
}

/* On a phone, icons keep their size in a row and long unbroken text wraps. */
svg {
  flex-shrink: 0;
}

:where([dir='auto']) {
  min-width: 0;
}

/* A phone's multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* Draws React Native Web's switch (track, thumb, checkbox) as iOS does. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    left: 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #ffffff !important;
  }

  &:not(:has(:checked)) > :nth-child(1) {
    background: light-dark(#e5e5ea, #39393d) !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px !important;
  }
}

.phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}

.backdrop {
  position: absolute;
  inset: 0;
  width: 100%;
  cursor: default;
}

/* White in difference mode stays visible over light screens, dark screens and the camera. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: calc(var(--system-layer) + 1);
  color: #ffffff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.55) 0 calc(var(--inset-top) * 0.85);
  font-size: clamp(12px, var(--inset-top) * 0.34, 16px);
  font-weight: 600;
}

.clock {
  flex: 1;
}

.clock::before {
  content: '9:41';
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(var(--inset-bottom), 5px);
  border-radius: 3px;
  background: currentColor;
}
