import * as v from 'valibot';
import { TEMPLATES_BY_CATEGORY } from '../../constants/templates';
import { findMissingCharacters } from '../../libs/marquee/shaping';
import { signSchema } from '../../libs/signs/signSchema';
import strings from '../../locales/en/marquee.json';
import { createSign } from '../support/signs';

const TEMPLATES = Object.values(TEMPLATES_BY_CATEGORY).flat();
const SIGNS = TEMPLATES.map(({ signDefaults }) => createSign(signDefaults));

describe.each(['concert', 'sports', 'party', 'store', 'confession', 'holiday'])(
  'the %s category',
  (category) => {
    const templates = TEMPLATES.filter((template) => template.category === category);

    test('has nine templates', () => {
      expect(templates).toHaveLength(9);
    });

    test('has three Pro templates', () => {
      expect(templates.filter(({ isPro }) => isPro)).toHaveLength(3);
    });
  }
);

test('every template makes a valid sign', () => {
  expect(v.parse(v.array(signSchema), SIGNS)).toEqual(SIGNS);
});

test('every character of every template has a glyph', () => {
  expect(SIGNS.flatMap(({ lines }) => findMissingCharacters(lines))).toEqual([]);
});

test('no two templates have the same look', () => {
  const styleKeys = SIGNS.map(({ lines, ...style }) => JSON.stringify(style));

  expect(new Set(styleKeys).size).toBe(54);
});

test('every template has a unique ID with a name', () => {
  expect(TEMPLATES.map(({ id }) => id)).toEqual(Object.keys(strings.templates.names));
});
