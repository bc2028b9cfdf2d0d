import { FakeDialogs } from '../../dev/fakes/FakeDialogs';
import { createFakeDateTimePicker } from './createFakeDateTimePicker';
import { createTestServices } from './createTestCore';

/** Returns `createTestServices()` with fakes for the services that only screens use. */
export function createAppServices() {
  return {
    ...createTestServices(),
    clipboard: { readText: jest.fn().mockResolvedValue('') },
    DateTimePicker: createFakeDateTimePicker(),
    dialogs: new FakeDialogs(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    links: { openUrl: jest.fn().mockResolvedValue(undefined) },
  };
}

/** Returns `createAppServices()` with the clock at 3:00 PM on `date`. */
export function createServicesOnDate(date) {
  const services = createAppServices();
  services.clock.setTimestamp(Date.parse(`${date}T15:00:00-06:00`));
  return services;
}
