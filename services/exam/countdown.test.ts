import { execFileSync } from 'node:child_process';

import { clampExamDate, describeExam, getCountdown, getLatestExamDate } from './countdown';

const TODAY = '2027-03-01';

test.each([
  [undefined, { text: 'Set your exam date' }],
  ['2027-03-31', { dayCount: 30, text: 'days left' }],
  ['2027-03-02', { dayCount: 1, text: 'day left' }],
  ['2027-03-01', { text: 'Exam day' }],
  ['2027-02-28', { text: 'Exam passed – set a new date' }],
])('the countdown to %s is %j', (examDate, expected) => {
  expect(getCountdown(examDate, TODAY)).toEqual(expected);
});

// Jest cannot change the time zone of a running test, so each zone runs in a child process.
test.each(['America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'the countdown falls by one on every day of a year in %s',
  (timeZone) => {
    const script = `
      const { getCountdown } = require('./countdown.ts');
      const dates = Array.from({ length: 365 }, (_, index) => new Date(Date.UTC(2027, 0, 1 + index)).toISOString());
      console.log(JSON.stringify(dates.map((date) => getCountdown('2028-01-01', date.slice(0, 10)).dayCount)));`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    expect(JSON.parse(output)).toEqual(Array.from({ length: 365 }, (_, index) => 365 - index));
  },
);

test.each([
  ['2027-02-28', '2027-03-01'],
  ['2029-03-01', '2029-03-01'],
  ['2029-03-02', '2029-03-01'],
])('an exam date of %s is clamped to %s', (date, expected) => {
  expect(clampExamDate(date, TODAY)).toBe(expected);
});

test('the latest exam date from a leap day is February 28', () => {
  expect(getLatestExamDate('2028-02-29')).toBe('2030-02-28');
});

test.each([
  ['2027-03-31', 'MCAT · Wed, Mar 31'],
  ['2028-01-14', 'MCAT · Fri, Jan 14, 2028'],
])('an exam on %s is described as "%s"', (date, expected) => {
  expect(describeExam({ type: 'mcat', date }, TODAY)).toBe(expected);
});
