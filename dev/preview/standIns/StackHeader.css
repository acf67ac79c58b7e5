/* The sides never shrink below their buttons, so a long title is truncated between them. */
.stack-header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 12px;
  height: calc(var(--inset-top) + 44px);
  padding: var(--inset-top) 8px 0;
  background: var(--background);
  font-size: 17px;
  white-space: nowrap;

  > div {
    display: flex;
  }

  > div:last-child {
    justify-content: flex-end;
  }

  h1 {
    margin: 0;
    overflow: hidden;
    font-size: inherit;
    font-weight: 600;
    text-overflow: ellipsis;
  }
}

.stack-header-back {
  display: flex;
  align-items: center;
  height: 44px;
  margin-left: -2px;
  color: var(--action);

  svg {
    margin-right: -2px;
  }

  &:active {
    opacity: 0.6;
  }
}
