import { registerBackgroundTask } from './backgroundTask';

function register(run) {
  const scheduler = { registerHeadlessTask: jest.fn(), configure: jest.fn(async () => 2), finish: jest.fn() };
  const abort = jest.fn();
  registerBackgroundTask(scheduler, { run, abort });
  return { scheduler, abort, headless: scheduler.registerHeadlessTask.mock.calls[0][0] };
}

test('it asks for every 15 minutes, with no screen and after a reboot', () => {
  const [options] = register(jest.fn()).scheduler.configure.mock.calls[0];
  expect(options).toMatchObject({
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('the system is told that the task is over even when it fails', async () => {
  const { scheduler, headless } = register(() => Promise.reject(new Error('Broken')));
  await expect(headless({ taskId: 'one', timeout: false })).rejects.toThrow('Broken');
  expect(scheduler.finish).toHaveBeenCalledWith('one');
});

test('when time is up, requests are ended and no new work starts', async () => {
  const run = jest.fn();
  const { scheduler, abort, headless } = register(run);
  await headless({ taskId: 'one', timeout: true });
  expect([run, abort, scheduler.finish].map(({ mock }) => mock.calls.length)).toEqual([0, 1, 1]);
});
