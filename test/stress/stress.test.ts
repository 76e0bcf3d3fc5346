import { runStressSession } from './stress-session';

test.each([1, 2, 3, 4])('random actions with faults match the model (seed %i)', async (seed) => {
  expect(await runStressSession(seed)).toBeGreaterThan(0);
});
