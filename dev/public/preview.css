:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #16201c);
  --border: light-dark(#dfe4dd, #27342e);
  --text-muted: light-dark(#4b5852, #9aaba2);
  --accent: light-dark(#0a6b4a, #6fd9a8);
  --accent-soft: light-dark(#dff2e8, #163a2c);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: light-dark(#d9ddd6, #252b28);
  color: light-dark(#12211b, #ecf2ee);
  font:
    14px/20px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Arial,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  border: 0;
  border-radius: 48px;
  background: #0b3328;
  box-shadow:
    0 0 0 9px #050807,
    0 0 0 10px #59625d,
    0 24px 60px #0006;
}

#panel {
  width: 300px;
  max-height: calc(100dvh - 24px);
  overflow-y: auto;
}
h1 {
  margin: 0 0 4px;
  font-size: 20px;
  line-height: 26px;
}
h2 {
  margin: 14px 4px 6px;
  color: var(--text-muted);
  font-size: 12px;
}
p {
  margin: 0;
  color: var(--text-muted);
}
output {
  display: block;
  min-height: 40px;
  margin-top: 12px;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--accent-soft);
  color: var(--accent);
}
output.failure {
  background: light-dark(#fcf0d8, #382b12);
  color: light-dark(#85500a, #f2c270);
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  border-radius: 14px;
  overflow: hidden;
  background: var(--surface);
  > * {
    display: flex;
    box-sizing: border-box;
    align-items: center;
    gap: 10px;
    width: 100%;
    min-height: 40px;
    padding: 0 14px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
    outline-offset: -3px;
  }
  > * + * {
    border-top: 1px solid var(--border);
  }
  label {
    justify-content: space-between;
  }
  button {
    color: var(--accent);
    font-weight: 600;
  }
  button:hover {
    background: var(--accent-soft);
  }
  button:disabled {
    opacity: 0.5;
    cursor: progress;
  }
  input {
    width: 18px;
    height: 18px;
    margin: 0;
    accent-color: var(--accent);
  }
  select {
    border: 0;
    background: var(--surface);
    color: var(--text-muted);
    font: inherit;
    text-align: right;
  }
}

@media (width < 760px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  #panel {
    display: none;
  }
}
