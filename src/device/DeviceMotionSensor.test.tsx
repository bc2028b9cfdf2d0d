import '../../test/expoMocks/mockExpoModules';
import { MotionActivityConfidence } from 'expo-location';
import { isAndroid, phone, setAppState } from '../../test/expoMocks/mockPhone';
import { DeviceAppLifecycle } from './DeviceAppLifecycle';
import { DeviceMotionSensor } from './DeviceMotionSensor';

const logger = { logError: console.error };
const sensor = new DeviceMotionSensor(new DeviceAppLifecycle(logger), logger);

function emitActivity(detectedTypes, confidenceName) {
  const getState = (type) => ({
    detected: detectedTypes.includes(type),
    confidence: MotionActivityConfidence[confidenceName],
  });
  const activities = { automotive: getState('automotive'), stationary: getState('stationary') };
  for (const listener of phone.activityListeners) listener({ activities, timestamp: 0 });
}

function sampleAccelerometer(magnitudesG) {
  jest.useFakeTimers();
  const result = sensor.detectMovement();
  for (const listener of phone.accelerometerListeners) {
    for (const z of magnitudesG) listener({ x: 0, y: 0, z });
  }
  jest.runAllTimers();
  return result;
}

test.each([
  [['automotive'], 'Medium', 1],
  [['automotive'], 'Low', 0],
  [['automotive', 'stationary'], 'High', 0],
  [['walking'], 'High', 0],
])('%j with %s confidence calls the listener %d times', async (types, confidence, callCount) => {
  const listener = jest.fn(async () => {});
  await sensor.watchAutomotiveActivity(listener);

  emitActivity(types, confidence);

  expect(listener).toHaveBeenCalledTimes(callCount);
});

test('the returned function stops the watch', async () => {
  const stopWatch = await sensor.watchAutomotiveActivity(jest.fn());

  stopWatch();

  expect(phone.activityListeners.size).toBe(0);
});

test('a watch without permission shows no prompt', async () => {
  phone.grantedKinds.delete('motion');

  await sensor.watchAutomotiveActivity(jest.fn());

  expect(phone.promptedKinds).toEqual([]);
});

test.each([
  [[], false],
  [[1, 1.01, 0.99], false],
  [[1, 1.05, 0.96], true],
])('readings %j are movement: %s', async (magnitudesG, isMoving) => {
  expect(await sampleAccelerometer(magnitudesG)).toBe(isMoving);
});

test('turns the accelerometer off after a sample', async () => {
  await sampleAccelerometer([1]);

  expect(phone.accelerometerListeners.size).toBe(0);
});

test('samples in the background only on iOS', async () => {
  setAppState('background');

  expect(await sampleAccelerometer([1, 2])).toBe(!isAndroid);
});
