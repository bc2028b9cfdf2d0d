import * as Print from 'expo-print';
import type { Printer } from '../services/Printer';
import { applyTimeout } from './applyTimeout';

/** expo-print never settles if its web view fails. This allows for a log of 10,000 trips. */
const PRINT_TIMEOUT_MS = 120_000;

export const devicePrinter: Printer = {
  async printToFile({ html, pageWidthPoints, pageHeightPoints }) {
    const result = Print.printToFileAsync({
      html,
      width: pageWidthPoints,
      height: pageHeightPoints,
      // By default Android applies the system font scale, which would overflow the pages.
      textZoom: 100,
    });
    return (await applyTimeout(result, PRINT_TIMEOUT_MS, 'printToFileAsync')).uri;
  },
};
