import '../../test/expoMocks/mockExpoModules';
import { printToFileAsync } from 'expo-print';
import { devicePrinter } from './devicePrinter';

const JOB = { html: '<p>Log</p>', pageWidthPoints: 792, pageHeightPoints: 612 };

test('prints at the page size of the job, without the system font scale', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///Print/a.pdf' });

  expect(await devicePrinter.printToFile(JOB)).toBe('file:///Print/a.pdf');
  expect(printToFileAsync.mock.calls).toEqual([
    [{ html: JOB.html, width: 792, height: 612, textZoom: 100 }],
  ]);
});

test('rejects if printing never finishes', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValue(new Promise(() => {}));

  const result = devicePrinter.printToFile(JOB);
  jest.runAllTimers();

  await expect(result).rejects.toThrow('timed out');
});
