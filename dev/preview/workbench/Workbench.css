.workbench {
  --phone-height: min(864px, 100vh - 32px);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  padding: 0 16px;
  background: light-dark(#dfe2e7, #26272b);
  font-size: 14px;
}

.workbench iframe {
  flex: none;
  width: 410px;
  height: var(--phone-height);
  border: 10px solid #111111;
  border-radius: 46px;
  background: var(--surface);
  box-shadow: 0 20px 60px #00000033;
}

.workbench aside {
  width: 360px;
  height: var(--phone-height);
  overflow-y: auto;
}

.workbench h1 {
  margin: 16px 0;
  font-size: 20px;
}

.workbench h2 {
  margin: 0 0 8px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
}

.workbench section {
  margin-bottom: 12px;
  padding: 14px 16px 10px;
  border-radius: 12px;
  background: var(--surface);
}

.workbench p {
  margin: 6px 0;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}

.workbench select,
.workbench button {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  font-size: inherit;
}

.workbench button {
  margin: 0 6px 6px 0;
  color: var(--action);
  text-align: left;
}
