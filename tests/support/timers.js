// A real timer that outlives its test file, such as a toast's, would fire in whichever file runs next.
const started = [];
const start = globalThis.setTimeout;

globalThis.setTimeout = Object.assign((...args) => {
  const timer = start(...args);
  started.push(timer);
  return timer;
}, start);

const stop = globalThis.clearTimeout;
afterAll(() => started.forEach((timer) => stop(timer)));
