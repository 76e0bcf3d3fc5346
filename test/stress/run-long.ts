import { runStressSession, SESSION_ACTION_COUNT } from './stress-session';

const ACTION_COUNT = 100_000;

async function main() {
  // The injected faults are reported through console.warn.
  console.warn = () => undefined;
  for (let seed = 1; seed <= ACTION_COUNT / SESSION_ACTION_COUNT; seed++) {
    await runStressSession(seed);
    if (seed % 40 === 0) console.log(`${seed * SESSION_ACTION_COUNT} actions match the model.`);
  }
}

void main();
