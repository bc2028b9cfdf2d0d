import { waitFor } from '@testing-library/react-native';
import { pressButton } from './formControls';
import { readSharedFile } from './readExports';

/** Presses the button `label`, and resolves to the file that it shares. */
export async function pressExportButton({ user, services }, label) {
  const expectedFileCount = services.sharer.sharedFiles.length + 1;
  await pressButton(user, label);
  await waitFor(() => expect(services.sharer.sharedFiles).toHaveLength(expectedFileCount));
  return readSharedFile(services);
}
