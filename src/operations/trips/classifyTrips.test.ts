import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { getReminderId } from '../../tracking/reminderId';
import { classifyFromReminder, classifyTrips } from './classifyTrips';

async function createCoreWithTrip(fields) {
  const { core, services } = await createTestCore();
  await core.database.trips.insertTrips([buildTrip({ id: 'trip', ...fields })]);
  const findTrip = async () => (await core.database.trips.findByIds(['trip']))[0];
  return { core, services, findTrip };
}

test('cancels the reminder of a classified trip', async () => {
  const { core, services } = await createCoreWithTrip();
  await services.notifier.scheduleNotification({ id: getReminderId('trip'), delayMs: 1_000 });

  await classifyTrips(core, ['trip'], 'personal');

  expect(services.notifier.notificationsById.has(getReminderId('trip'))).toBe(false);
});

test('refuses a trip that is recording again', async () => {
  const { core } = await createCoreWithTrip({ status: 'recording' });

  await expect(classifyTrips(core, ['trip'], 'business')).rejects.toThrow('recording again');
});

test('classifies none of the trips if one no longer exists', async () => {
  const { core, findTrip } = await createCoreWithTrip();

  await expect(classifyTrips(core, ['trip', 'deleted'], 'business')).rejects.toThrow(
    'no longer in your log',
  );

  expect((await findTrip()).status).toBe('unclassified');
});

test('ignores a reminder button for a classified trip', async () => {
  const { core, findTrip } = await createCoreWithTrip({ status: 'business', classifiedBy: 'user' });

  await classifyFromReminder(core, 'trip', 'personal');

  expect((await findTrip()).status).toBe('business');
});
