import { createWorker } from './worker';

jest.useFakeTimers();

test('runs never overlap, and calls made during one share the next', async () => {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, 'done')));
  const worker = createWorker(task);
  void worker.run();
  await jest.advanceTimersByTimeAsync(50);
  void worker.run();
  void worker.run();
  await jest.advanceTimersByTimeAsync(49);
  expect(task).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(task).toHaveBeenCalledTimes(2);
});

test('a failing task is retried at growing gaps, up to about five minutes, until it succeeds', async () => {
  const times = [];
  void createWorker(async () => {
    if (times.push(Date.now()) < 12) throw new Error('Not yet');
    return 'done';
  }).run();
  await jest.runAllTimersAsync();
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  expect(gaps).toHaveLength(11);
  expect(gaps[0]).toBeLessThanOrEqual(2500);
  expect(gaps[4]).toBeGreaterThanOrEqual(32_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(375_000);
});
