.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-height: 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(16 35 63 / 7%);

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 0 12px;
  }
}

.button {
  min-height: 40px;
  padding: 0 12px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  color: var(--primary-text);
  font-weight: 700;
  white-space: nowrap;

  &.primary {
    border: 0;
    background: var(--primary-fill);
    color: #fff;
  }
  &:disabled {
    opacity: 0.45;
  }
}

.button:not(.primary):enabled:hover,
.tag:hover,
.email-list button:hover {
  background: var(--primary-tint);
}

.empty-state {
  grid-column: 1 / -1;
  margin: auto;
  padding: 16px;
  color: var(--secondary-text);
  text-align: center;
}

.steps {
  display: grid;
  gap: 28px;
  max-width: 440px;
  margin: auto;
  padding: 0;
  counter-reset: step;
  color: var(--secondary-text);
  font-size: 15px;

  li {
    display: grid;
    grid-template-columns: 44px 1fr;
    gap: 2px 16px;
  }
  li::before {
    display: grid;
    grid-row: span 2;
    place-items: center;
    height: 44px;
    border-radius: 12px;
    background: var(--primary-tint);
    color: var(--primary-text);
    font-size: 17px;
    font-weight: 800;
    content: counter(step);
    counter-increment: step;
  }
  strong {
    color: var(--text);
  }
}

.tag-filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  input {
    flex: 1 1 120px;
    width: 0;
    height: 38px;
    padding: 0 12px;
    border: 1px solid var(--control-border);
    border-radius: 12px;
  }
}

.chip {
  height: 38px;
  padding: 0 10px 0 14px;
  border: 1px solid var(--divider);
  border-radius: 19px;
  color: var(--secondary-text);
  font-weight: 600;

  &[aria-pressed='true'] {
    border-color: transparent;
    background: var(--primary-fill);
    color: #fff;
  }
  span {
    margin-left: 4px;
  }
}

.badge,
.chip span {
  padding: 2px 8px;
  border-radius: 99px;
  background: var(--background);
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 700;
}

.badge {
  &.success {
    background: light-dark(#e4f7ec, #123329);
    color: light-dark(#067647, #4ade9a);
  }
  &.warning {
    background: light-dark(#fff3d6, #382c15);
    color: light-dark(#9a5700, #ffc95c);
  }
  &.danger {
    background: light-dark(#fdeaea, #3a1c22);
    color: light-dark(#c01f1f, #ff8f8f);
  }
}

.tag-grid {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fill, minmax(236px, 1fr));
  align-content: start;
  gap: 8px;
  overflow-y: auto;
}

.tag {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 0 8px;
  padding: 8px 10px 8px 8px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  text-align: left;

  canvas {
    grid-row: span 3;
    border-radius: 6px;
    image-rendering: pixelated;
  }
}

.tag-title,
.login-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

:is(.tag, .login-row, .email-list) :is(strong, small) {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

time {
  font-size: 22px;
  font-weight: 800;
}

.clock-steps {
  display: flex;
  gap: 6px;

  .button {
    flex: auto;
  }
}

.email-list {
  margin: 0 -16px -8px;
  padding: 0;
  overflow-y: auto;
  list-style: none;

  button {
    width: 100%;
    padding: 8px 16px;
    border-top: 1px solid var(--divider);
    text-align: left;
  }
}
