import '../../test/expoMocks/mockExpoModules';
import { shareAsync } from 'expo-sharing';
import { isAndroid } from '../../test/expoMocks/mockPhone';
import { DeviceSharer } from './DeviceSharer';

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ['backup', 'application/octet-stream', 'public.data'],
])('shares a %s file as %s or %s', async (fileType, mimeType, UTI) => {
  await new DeviceSharer().shareFile('file:///log', fileType);

  expect(shareAsync).toHaveBeenCalledWith('file:///log', isAndroid ? { mimeType } : { UTI });
});

test('two simultaneous shares both succeed', async () => {
  let isSheetOpen = false;
  shareAsync.mockImplementation(async () => {
    if (isAndroid && isSheetOpen) throw new Error('another share is in progress');
    isSheetOpen = true;
    await Promise.resolve();
    isSheetOpen = false;
  });
  const sharer = new DeviceSharer();

  await Promise.all([sharer.shareFile('file:///a', 'pdf'), sharer.shareFile('file:///b', 'csv')]);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
