/** Makes Enter act as the Next and Done keys of a phone's keyboard. */
export function emulateReturnKey(): void {
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}

function handleKeyDown(event: KeyboardEvent): void {
  const input = event.target;
  if (event.key !== 'Enter' || event.isComposing || !(input instanceof HTMLElement)) return;
  if (input.enterKeyHint === 'next') {
    event.preventDefault();
    const inputs = [...document.querySelectorAll<HTMLElement>('[enterkeyhint]')];
    inputs[inputs.indexOf(input) + 1]?.focus();
  } else if (input.enterKeyHint === 'done' && input instanceof HTMLTextAreaElement) {
    event.preventDefault();
    input.blur();
  }
}
