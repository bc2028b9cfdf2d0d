import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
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
    executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
    // Hinting rounds glyph widths, so text would wrap differently than on a phone.
    args: ['--disable-gpu', '--font-render-hinting=none'],
  });
}
