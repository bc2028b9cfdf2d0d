import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createAppServices } from '../../test/helpers/createAppServices';
import { waitForRoute } from '../../test/helpers/nativeControls';
import { startApp } from './startApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('synchronously registers a root component that renders the app', async () => {
  const runtime = startApp(createAppServices());
  const [Root] = registerRootComponent.mock.lastCall;

  const { unmount } = await render(<Root />);

  await waitForRoute('Onboarding');
  await unmount();
  await runtime.coreState.core.close();
});
