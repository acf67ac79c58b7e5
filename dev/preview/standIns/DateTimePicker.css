.picker {
  display: flex;
  align-items: center;
  min-height: 44px;
}

.picker-pill {
  padding: 7px 10px;
  border-radius: 8px;
  background: light-dark(#eeeff1, #2c2c2e);
  color: var(--text);
  font-size: 16px;
  white-space: nowrap;
}

.picker-pill[data-highlighted='true'] {
  color: var(--warning);
  font-weight: 600;
}

.picker-pill[aria-expanded='true'] {
  color: var(--action);
}

.picker-pill:disabled {
  color: var(--text-secondary);
}

.picker-layer {
  position: fixed;
  inset: 0;
  z-index: var(--system-layer);
}

.picker-popover {
  position: absolute;
  right: 12px;
  max-width: calc(100% - 24px);
  border-radius: 14px;
  background: light-dark(#ffffff, #2c2c2e);
  box-shadow: 0 10px 50px #00000044;
}

.month {
  width: 320px;
  max-width: 100%;
  padding: 8px 12px;
}

.month header {
  display: flex;
  align-items: center;
  font-size: 17px;
}

.month header strong {
  flex: 1;
  padding-left: 6px;
  font-weight: 600;
}

.month header button {
  width: 44px;
  height: 44px;
  color: var(--action);
  font-size: 30px;
}

.month-days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 4px 0;
  justify-items: center;
}

.month-days small {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  text-transform: uppercase;
}

.month-days button {
  width: 38px;
  height: 40px;
  border-radius: 20px;
  font-size: 19px;
}

.month-days [aria-current='date'] {
  color: var(--action);
}

.month-days [aria-pressed='true'] {
  background: var(--action);
  color: var(--on-action);
  font-weight: 600;
}

.month-days [data-outside='true'] {
  visibility: hidden;
}

.month-days button:disabled {
  opacity: 0.3;
}

.wheels {
  display: flex;
  height: 100%;
  padding: 0 20px;
  mask: linear-gradient(transparent, #000000 40%, #000000 60%, transparent);
}

/* The padding centres the first and the last row in the 220 px popover. */
.wheel {
  width: 60px;
  padding: 92px 0;
  overflow-y: auto;
}

.wheel button {
  display: block;
  width: 100%;
  color: var(--text-secondary);
  font-size: 21px;
}

.wheel [aria-selected='true'] {
  background: var(--fill);
  color: var(--text);
}
