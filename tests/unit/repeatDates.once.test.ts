import { execFileSync } from 'node:child_process';

// A process cannot change its own time zone under Jest, so each zone gets one of its own.
test.each([
  'UTC',
  'America/New_York',
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('repeat dates agree with rrule in %s', (zone) => {
  const args = ['--import', 'tsx', 'tests/support/repeatOracle.ts'];
  const printed = execFileSync(process.execPath, args, { env: { ...process.env, TZ: zone }, encoding: 'utf8' });
  expect(printed.trim()).toBe(`${zone} 2000`);
});
