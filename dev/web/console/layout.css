:root {
  color-scheme: light dark;
  --navy: #10233f;
  --yellow: #ffc629;
  --background: light-dark(#f0f2f8, #09111b);
  --surface: light-dark(#fff, #151f2c);
  --text: light-dark(#0f1923, #f5f7fb);
  --secondary-text: light-dark(#526071, #aab7c8);
  --divider: light-dark(#e3e7ef, #273649);
  --control-border: light-dark(#8591a3, #62748c);
  --primary-fill: light-dark(#1f4fbf, #2f62db);
  --primary-text: light-dark(#1f4fbf, #9dbbff);
  --primary-tint: light-dark(#e4ecfd, #1b2c49);
}

* {
  box-sizing: border-box;
  scrollbar-width: thin;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 'Inter Variable',
    system-ui,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  font-size: 17px;
}
small {
  color: var(--secondary-text);
  font-size: 13px;
}
button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button:enabled,
label {
  cursor: pointer;
}
:focus-visible {
  outline: 3px solid #4d82f3;
  outline-offset: -1px;
}

.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 56px;
  padding: 0 24px;
  border-bottom: 3px solid var(--yellow);
  background: var(--navy);
  color: #fff;

  h1 {
    flex: 1;
    font-size: 20px;
    font-weight: 800;
  }
  small {
    margin-left: 8px;
    color: #cbd5e4;
    font-size: 12px;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  p {
    padding: 4px 12px;
    border-radius: 99px;
    background: #c01f1f;
    font-weight: 600;
  }
  a {
    color: var(--yellow);
    font-weight: 600;
  }
}

main {
  display: grid;
  grid-auto-rows: clamp(620px, 100vh - 88px, 900px);
  grid-template-columns: 410px minmax(300px, 1fr) 360px;
  gap: 16px;
  max-width: 1760px;
  margin: auto;
  padding: 16px 24px;
}

.tool-column {
  display: grid;
  grid-template: auto auto minmax(120px, 1fr) / minmax(0, 1fr);
  gap: 16px;
}

@media (width < 1160px) {
  main {
    grid-template-columns: 410px minmax(300px, 1fr);
  }
  .tool-column {
    grid-column: 1 / -1;
  }
}

.phone {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 10px solid #04080e;
  border-radius: 44px;
  background: var(--navy);
  box-shadow:
    0 0 0 1.5px #62748c,
    0 12px 28px rgb(16 35 63 / 25%);

  iframe {
    flex: 1;
    width: 390px;
    border: 0;
  }
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  height: 40px;
  padding: 0 18px 0 28px;
  color: #fff;
  font-size: 13px;
  font-weight: 600;

  button {
    height: 26px;
    padding: 0 16px;
    border-radius: 13px;
    background: #04080e;
    font-size: 12px;
  }
  label {
    display: flex;
    align-items: center;
    justify-self: end;
    gap: 8px;
  }
  input {
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 24px no-repeat #c01f1f;
    cursor: pointer;
    transition: background 0.15s;
  }
  input:checked {
    background-color: #12a566;
    background-position: right;
  }
}

dialog {
  width: min(680px, 92vw);
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: inherit;

  &::backdrop {
    background: rgb(4 10 18 / 62%);
  }
  form {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    padding: 16px 20px;
  }
  iframe {
    display: block;
    width: 100%;
    height: 68vh;
    border: 0;
  }
}
