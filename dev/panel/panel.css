.dev-page {
  color-scheme: light dark;
  --backdrop: light-dark(#eef1f6, #060b14);
  --card: light-dark(#ffffff, #1a2438);
  --well: light-dark(#f1f3f7, #0b1320);
  --line: light-dark(#dde1e8, #2e3b52);
  --text: light-dark(#111827, #ffffff);
  --muted: light-dark(#565e6c, #94a3b8);
  --accent: light-dark(#1d4ed8, #60a5fa);
  --chosen: light-dark(#152d5e, #2563eb);

  iframe {
    position: fixed;
    inset: 0;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

/* On a narrow page the panel waits behind a sliver in the app's gutter. */
.dev-handle {
  position: fixed;
  top: 30%;
  right: 0;
  z-index: 10001;
  width: 12px;
  height: 64px;
  padding: 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: #94a3b866;
  cursor: pointer;

  &[aria-expanded='true'] {
    background: var(--chosen);
  }
}

.dev-panel {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: none;
  overflow-y: auto;
  padding: 16px 20px;
  background: var(--backdrop);
  color: var(--text);
  font: 13px/1.45 PlusJakartaSans-Medium;
  word-spacing: 1px;
  overflow-wrap: anywhere;

  [data-open='true'] > & {
    display: block;
  }

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 16px;
    margin-bottom: 12px;
  }
  h1 {
    margin: 0 auto 0 0;
    font: 22px PlusJakartaSans-ExtraBold;
  }
  h1 span {
    margin-left: 4px;
    color: var(--muted);
    font: 14px PlusJakartaSans-Medium;
  }
  h2 {
    margin: 0;
    color: var(--muted);
    font: 11px PlusJakartaSans-Bold;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  a {
    color: var(--accent);
  }
  time {
    font: 18px PlusJakartaSans-Bold;
  }

  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px 16px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
    break-inside: avoid;
  }

  button,
  input,
  .file {
    box-sizing: border-box;
    min-height: 32px;
    padding: 6px 10px;
    border: 1px solid var(--line);
    border-radius: 9px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
  button:enabled,
  .file {
    cursor: pointer;
    &:hover {
      border-color: var(--accent);
    }
    &:active {
      opacity: 0.7;
    }
  }
  button:disabled {
    opacity: 0.45;
  }

  form {
    display: flex;
    gap: 6px;
  }
  form input {
    flex: 1;
    width: 0;
  }

  ul {
    max-height: 280px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
  }
  li {
    display: grid;
    padding: 8px 10px;
    border-radius: 10px;
    background: var(--well);
    white-space: pre-wrap;
  }
  li + li {
    margin-top: 6px;
  }
  strong {
    font: 13px/1.45 PlusJakartaSans-Bold;
  }
  small,
  .hint {
    margin: 0;
    color: var(--muted);
    font-size: 12px;
  }

  .cards {
    columns: 310px;
    column-gap: 12px;
  }
  .chips {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .choice {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    span {
      width: 66px;
    }
    div {
      display: flex;
      flex: 1;
      flex-wrap: wrap;
      padding: 2px;
      border-radius: 11px;
      background: var(--well);
    }
    button {
      flex: auto;
      padding-inline: 6px;
      border-color: transparent;
      background: none;
      white-space: nowrap;
    }
  }
  section button[aria-pressed='true'] {
    border-color: var(--chosen);
    background: var(--chosen);
    color: #fff;
  }

  .login {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-block: -3px;
    span {
      text-transform: capitalize;
    }
    button {
      min-height: 26px;
      margin-right: -8px;
      padding: 2px 8px;
      border-color: transparent;
      color: var(--accent);
    }
  }

  .file {
    position: relative;
    input {
      position: absolute;
      inset: 0;
      width: 100%;
      opacity: 0;
      pointer-events: none;
    }
    &:has(:focus-visible) {
      outline: auto;
    }
  }

  .shared {
    display: flex;
    align-items: center;
    gap: 12px;
    img {
      width: 72px;
      border-radius: 6px;
    }
  }
}

@media (width >= 760px) {
  .dev-page[data-framed='true'] {
    position: fixed;
    inset: 0;
    display: flex;
    justify-content: center;
    padding-left: 20px;
    background: var(--backdrop);

    iframe {
      position: static;
      flex: none;
      width: 390px;
      height: min(844px, 100vh - 52px);
      margin-top: 16px;
      border: 10px solid light-dark(#111827, #2e3b52);
      border-radius: 32px;
      box-shadow: 0 16px 40px #0b132033;
    }
    .dev-panel {
      position: static;
      display: block;
      flex: 1;
      max-width: 1080px;
      background: none;
    }
    .dev-handle {
      display: none;
    }
  }
}
