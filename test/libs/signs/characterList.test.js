import { formatCharacterList } from '../../../libs/signs/characterList';

test('lists twelve characters in full', () => {
  expect(formatCharacterList([...'abcdefghijkl'])).toBe('a b c d e f g h i j k l');
});

test('replaces further characters with an ellipsis', () => {
  expect(formatCharacterList([...'abcdefghijklm'])).toBe('a b c d e f g h i j k l …');
});
