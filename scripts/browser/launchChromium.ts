import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

// Expo's global types declare each variable as `any`.
const environment: Record<string, string | undefined> = process.env;

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories = environment.PATH?.split(delimiter) ?? [];
  const executablePath = directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find(existsSync);
  if (executablePath === undefined) {
    throw new Error('PATH has no Chromium: set CHROMIUM_PATH to a Chromium or Chrome executable');
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: environment.CHROMIUM_PATH ?? findChromiumPath(),
    // Hinting rounds glyph widths, so text would wrap differently than on a phone.
    args: ['--disable-gpu', '--font-render-hinting=none'],
  });
}
