import { TaskScheduler } from '../../../../src/core/application/TaskScheduler';

function createScheduler() {
  const clock = { timeMs: 0, now: () => clock.timeMs };
  return { clock, scheduler: new TaskScheduler(clock) };
}

it('lets a timer run before a long loop ends', async () => {
  const { clock, scheduler } = createScheduler();
  const log = [];
  setTimeout(() => log.push('timer'), 0);

  await scheduler.forEach([1, 2, 3], item => {
    clock.timeMs += 20;
    log.push(item);
  });

  expect(log).toEqual([1, 2, 'timer', 3]);
});

it('runs the next task after one throws', async () => {
  const { scheduler } = createScheduler();

  const results = await Promise.allSettled([
    scheduler.run(() => JSON.parse('')),
    scheduler.run(() => 7),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 7 }]);
});

it('rejects mapConcurrently without waiting for the other tasks', async () => {
  const tasks = [() => new Promise(() => undefined), () => Promise.reject(new Error('failed'))];

  await expect(createScheduler().scheduler.mapConcurrently(tasks, task => task())).rejects.toThrow(
    'failed',
  );
});
