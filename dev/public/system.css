/* What the operating system draws around the app: status bar, home indicator and dialogs. */

:root {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  font-family: Inter_400Regular, system-ui, sans-serif;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
/* Dragging a finger selects no text. */
#root {
  -webkit-user-select: none;
  user-select: none;
}
input,
textarea {
  outline: none;
}
/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  display: none;
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.system-bars {
  /* `env()` cannot be set, so this overrides the element from which the insets are measured. */
  [style*='env(safe-area-inset-top)'] {
    padding: 47px 0 34px !important;
  }
  .status-bar {
    display: flex;
    inset: 0 0 auto;
    height: 54px;
    align-items: center;
    justify-content: space-between;
    padding: 0 28px 0 46px;
    font:
      16px Inter_600SemiBold,
      system-ui,
      sans-serif;
  }
  &.light-status-bar .status-bar {
    color: white;
  }
  .home-indicator {
    display: block;
    inset: auto 33% 8px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
}

dialog {
  width: 270px;
  padding: 18px 0 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f2f2f4, #2c2c2e);
  text-align: center;
  &::backdrop {
    background: #0006;
  }
  h2 {
    margin: 0 16px 16px;
    font:
      17px/22px Inter_600SemiBold,
      system-ui,
      sans-serif;
  }
  p {
    margin: -12px 16px 16px;
    font-size: 13px;
    line-height: 18px;
    white-space: pre-line;
  }
  input {
    margin-bottom: 16px;
    padding: 10px 12px;
    border: 0;
    border-radius: 8px;
    font: inherit;
  }
  button {
    display: block;
    width: 100%;
    min-height: 44px;
    border: 0;
    border-top: 1px solid #8884;
    outline-offset: -4px;
    background: none;
    color: light-dark(#0066d6, #5aa9ff);
    font: inherit;
    font-size: 17px;
    cursor: pointer;
    &:hover {
      background: #8882;
    }
    &.destructive {
      color: light-dark(#d70015, #ff6961);
    }
  }
}

/* The look of the native switch and header buttons, in place of their web versions. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }
  > div:nth-child(2) {
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background: white !important;
    box-shadow: 0 2px 4px #0003 !important;
  }
  &:has(:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}
div:has(> div > h1[aria-level='1']) button:not(:has(img)) {
  margin-inline: 4px;
}
div[style*='back-icon'] {
  background-image: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2.4' stroke-linecap='round' stroke-linejoin='round'><path d='m14 20-8-8 8-8'/></svg>") !important;
}
