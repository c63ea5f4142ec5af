import { refresher, coalesced } from '@/utils/queue';

test('runs never overlap, and all the calls made during one share the next', async () => {
  const ends = [];
  const run = coalesced(() => new Promise((end) => ends.push(end)));
  const first = run();
  await null;
  const [second, third] = [run(), run()];
  expect([ends.length, second === first, second === third]).toEqual([1, false, true]);
  ends[0]();
  await new Promise((resolve) => setTimeout(resolve));
  ends[1]();
  await third;
  expect(ends).toHaveLength(2);
});

test('a refresh that fails is logged, and the next one runs', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const work = jest.fn().mockRejectedValueOnce('refused').mockResolvedValue(undefined);
  const refresh = refresher(work);
  await refresh();
  await refresh();
  expect([work.mock.calls.length, warn.mock.calls]).toEqual([2, [['refused']]]);
});
