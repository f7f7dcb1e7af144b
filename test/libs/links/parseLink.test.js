import * as fc from 'fast-check';
import { parseLink } from '../../../libs/links/parseLink';

test.each([
  ['dotglow://sign/new', { type: 'createSign' }],
  ['dotglow://sign/play', { type: 'playLastSign' }],
  ['dotglow://sign/show?text=GO', { type: 'showText', lines: ['GO'] }],
  ['dotglow://match/tennis', { type: 'openMatch', sport: 'tennis' }],
  ['dotglow://countdown?minutes=5', { type: 'startCountdown', durationMs: 300000 }],
  ['dotglow://stopwatch', { type: 'startStopwatch' }],
  ['dotglow://effect/beat-flash', { type: 'openEffect', effect: 'beatFlash' }]
])('parses %s', (url, expectedCommand) => {
  expect(parseLink(url)).toEqual(expectedCommand);
});

test.each([
  'dotglow://match/tableTennis',
  'dotglow://match/table-tennis.',
  'dotglow:///match/table_tennis/',
  ' Dotglow://Match/Table%20Tennis\n',
  'dotglow://match/table-tennis?source=poster'
])('accepts the spelling %j', (url) => {
  expect(parseLink(url)).toEqual({ type: 'openMatch', sport: 'tableTennis' });
});

test.each([
  ['GO%20TEAM', ['GO TEAM']],
  ['GO+TEAM', ['GO TEAM']],
  ['1%2B1', ['1+1']],
  ['Fish & chips', ['Fish & chips']],
  ['We’re #1?', ['We’re #1?']],
  ['50% off', ['50% off']],
  ['20%DEAL', ['20%DEAL']],
  ['%2541', ['%41']],
  ['A%0D%0AB%0A', ['A', 'B']],
  ['%E2%9D%A4', ['❤']]
])('reads the text %j', (text, expectedLines) => {
  expect(parseLink(`dotglow://sign/show?text=${text}`).lines).toEqual(expectedLines);
});

test.each([
  ['seconds=90', 90000],
  ['seconds=300%2E0', 300000],
  ['minutes=5&utm_source=poster', 300000],
  ['minutes=1.5', 90000],
  ['hours=23&minutes=59&seconds=59', 86399000]
])('reads the duration %s', (query, expectedMs) => {
  expect(parseLink(`dotglow://countdown?${query}`).durationMs).toBe(expectedMs);
});

test.each([
  ['settings', 'unknownLink'],
  ['sign/delete', 'unknownLink'],
  ['sign/show', 'empty'],
  ['sign/show?text=1%0A2%0A3%0A4%0A5', 'tooManyLines'],
  ['match/golf', 'unknownSport'],
  ['effect/constructor', 'unknownEffect'],
  ['countdown', 'invalidDuration'],
  ['countdown?hours=24', 'invalidDuration'],
  ['countdown?minutes=five', 'invalidDuration'],
  ['countdown?minutes=5&seconds=-1', 'invalidDuration'],
  ['countdown?hours=1&mins=30', 'invalidDuration']
])('rejects dotglow://%s as %s', (path, reason) => {
  expect(parseLink(`dotglow://${path}`)).toEqual({ type: 'error', reason });
});

test('finds the text after another parameter, in any case', () => {
  expect(parseLink('dotglow://sign/show?source=poster&Text=Hi').lines).toEqual(['Hi']);
});

test('accepts football for soccer', () => {
  expect(parseLink('dotglow://match/football').sport).toBe('soccer');
});

test('rejects a text of 501 characters', () => {
  expect(parseLink(`dotglow://sign/show?text=${'A'.repeat(501)}`).reason).toBe('tooLong');
});

test.each(['dotglow://', 'exp://localhost:8081'])('ignores %s', (url) => {
  expect(parseLink(url)).toBeNull();
});

test('returns a command or an error for any parameter', () => {
  const paths = fc.constantFrom('sign/show?text=', 'countdown?seconds=', 'match/', 'effect/');
  fc.assert(
    fc.property(paths, fc.string({ unit: 'binary' }), (path, parameter) => {
      expect(parseLink(`dotglow://${path}${parameter}`)).toHaveProperty('type');
    }),
    { seed: 1 }
  );
});
