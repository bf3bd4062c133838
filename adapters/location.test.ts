import { createLocation } from './location';

test('an approximate position is enough for a region', async () => {
  const getCurrentPosition = jest.fn((found) =>
    found({ coords: { latitude: 1.35, longitude: 103.94, accuracy: 2000 } }),
  );
  expect(await createLocation({ getCurrentPosition }).findRegion()).toEqual({
    regionId: 'east',
    abroad: false,
  });
  expect(getCurrentPosition.mock.calls[0][2]).toMatchObject({ enableHighAccuracy: false });
});

test('a system that never answers counts as no location', async () => {
  jest.useFakeTimers();
  const outcome = createLocation({ getCurrentPosition: () => undefined }).findRegion();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('unavailable');
});
