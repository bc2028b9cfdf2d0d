import { screen, waitFor } from '@testing-library/react-native';
import { readSharedFile } from './readExports';

/** Presses the button `label` once it is enabled, and resolves to the file that it shares. */
export async function pressExportButton({ user, services }, label) {
  const expectedFileCount = services.sharer.sharedFiles.length + 1;
  await user.press(await screen.findByRole('button', { name: label, disabled: false }));
  await waitFor(() => expect(services.sharer.sharedFiles).toHaveLength(expectedFileCount));
  return readSharedFile(services);
}
