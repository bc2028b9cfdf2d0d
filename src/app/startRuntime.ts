import { classifyFromReminder } from '../operations/trips/classifyTrips';
import type { Services } from '../services/Services';
import { AppRuntime } from './AppRuntime';

/**
 * Defines the background handlers and starts to open the core. It is synchronous, because the
 * platform unregisters a task that is still undefined when an event arrives for it.
 */
export function startRuntime(services: Services): AppRuntime {
  const runtime = new AppRuntime(services);

  services.location.defineTasks({
    async handleFixes(fixes) {
      const { tracker } = await runtime.getCore();
      await tracker.handleFixes(fixes);
    },
    async handleGeofenceExit() {
      const { tracker } = await runtime.getCore();
      await tracker.handleGeofenceExit();
    },
  });

  services.notifier.setHandlers({
    handleOpen(tripId) {
      runtime.setPendingTap({ tripId });
      return Promise.resolve();
    },
    async handleClassify(tripId, classification) {
      await classifyFromReminder(await runtime.getCore(), tripId, classification);
    },
  });

  // The cause of a failed open, such as a full disk, may be gone when the user returns.
  services.lifecycle.addForegroundListener(() => runtime.openCore());
  void runtime.openCore();
  return runtime;
}
