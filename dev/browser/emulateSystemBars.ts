import { navigationRef } from '../../src/app/navigationRef';

/** Shows the status bar, home indicator and safe-area insets of `public/system.css`. */
export function emulateSystemBars(): void {
  const { classList } = document.body;
  classList.add('system-bars');
  navigationRef.addListener('options', ({ data: { options } }) => {
    classList.toggle('light-status-bar', 'headerShown' in options && options.headerShown === false);
  });
}
