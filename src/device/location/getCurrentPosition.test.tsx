import '../../../test/expoMocks/mockExpoModules';
import { getCurrentPositionAsync } from 'expo-location';
import { getCurrentPosition } from './getCurrentPosition';

function setAccuracy(accuracy) {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 33, longitude: -96, accuracy } });
}

test('resolves to a position with an accuracy of 100 m', async () => {
  setAccuracy(100);

  expect(await getCurrentPosition()).toEqual({ lat: 33, lng: -96 });
});

test.each([101, 0, -1, null])('rejects an accuracy of %s', async (accuracy) => {
  setAccuracy(accuracy);

  await expect(getCurrentPosition()).rejects.toThrow('accuracy');
});

test('rejects if no position arrives', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = getCurrentPosition();
  jest.runAllTimers();

  await expect(position).rejects.toThrow('timed out');
});
