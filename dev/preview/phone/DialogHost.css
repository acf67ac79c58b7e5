.dialog-layer {
  position: fixed;
  inset: 0;
  z-index: var(--system-layer);
  display: flex;
  justify-content: center;
  background: light-dark(#00000040, #00000088);
}

.dialog {
  position: relative;
  display: grid;
  gap: 8px;
  text-align: center;
  overflow-wrap: anywhere;
}

.dialog section {
  overflow: hidden;
  border-radius: 14px;
  background: var(--overlay);
}

.dialog header {
  padding: 18px 16px;
  border-bottom: 1px solid var(--separator);
}

.dialog strong {
  font-weight: 600;
}

.dialog p {
  margin: 4px 0 0;
  font-size: 13px;
  line-height: 18px;
}

.dialog button {
  width: 100%;
  padding: 0 8px;
  color: var(--action);
}

.dialog button:active {
  background: var(--fill);
}

.dialog button:disabled {
  color: var(--text-secondary);
  opacity: 0.6;
}

.dialog [data-cancel='true'] {
  font-weight: 600;
}

.dialog [data-destructive='true'] {
  color: var(--danger);
}

.alert .dialog {
  align-self: center;
  width: 270px;
  font-size: 17px;
}

.alert .dialog-buttons {
  display: flex;
}

.alert button {
  min-height: 44px;
  font-size: 16px;
}

.alert button + button {
  border-left: 1px solid var(--separator);
}

.menu .dialog {
  align-self: end;
  width: min(100% - 16px, 420px);
  margin-bottom: max(var(--inset-bottom), 8px);
}

.menu header {
  padding: 14px 16px;
  color: var(--text-secondary);
  font-size: 13px;
}

.menu button {
  min-height: 56px;
  font-size: 19px;
}

.menu button + button {
  border-top: 1px solid var(--separator);
}
