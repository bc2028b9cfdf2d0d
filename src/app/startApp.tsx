import { registerRootComponent } from 'expo';
import type { Services } from '../services/Services';
import { App } from './App';
import type { AppRuntime } from './AppRuntime';
import { startRuntime } from './startRuntime';

/** Call it once, synchronously, from the entry module. */
export function startApp(services: Services): AppRuntime {
  const runtime = startRuntime(services);
  // With Metro's `inlineRequires`, a headless start never evaluates `App` or the screens.
  registerRootComponent(function Root() {
    return <App runtime={runtime} />;
  });
  return runtime;
}
