import { findNameError, normalizeName } from '../../../libs/text/names';

describe('normalizeName', () => {
  test('collapses pasted whitespace', () => {
    expect(normalizeName(' Red\u00A0\tLions\r\n')).toBe('Red Lions');
  });

  test('composes a combining accent', () => {
    expect(normalizeName('Rene\u0301')).toBe('Ren\u00E9');
  });
});

describe('findNameError', () => {
  test('reports whitespace as empty', () => {
    expect(findNameError(' \u200B ', 20)).toBe('empty');
  });

  test('reports a name longer than maxLength', () => {
    expect(findNameError('abcd', 3)).toBe('tooLong');
  });

  test('counts an emoji with a skin tone as one character', () => {
    expect(findNameError('ab👍🏽', 3)).toBeNull();
  });
});
