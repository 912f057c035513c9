body {
  background: var(--ground);
}

.skip:not(:focus) {
  position: absolute;
  clip-path: inset(50%);
}

.table {
  overflow-x: auto;
  font-variant-numeric: tabular-nums;
}

.table td {
  overflow-wrap: break-word;
  max-width: 22rem;
}

.bars {
  display: flex;
  gap: 0.5rem;
  height: 12rem;
  margin: 0;
  padding: 0;
}

.bars li {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: end;
  min-width: 0;
  text-align: center;
  font-size: var(--mantine-font-size-xs);
}

.bars time {
  height: 2.5rem;
  padding-top: 0.25rem;
  color: var(--muted);
}

.bar {
  min-height: 2px;
  border-radius: 4px 4px 0 0;
  background: var(--mantine-color-anchor);
}

.drop {
  border: 2px dashed var(--muted);
}
