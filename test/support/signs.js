import { DEFAULT_SIGN_STYLE } from '../../constants/sign';

export const FIVE_LINES = '1\n2\n3\n4\n5';

export function createSign(overrides) {
  return {
    id: 'sign-1',
    name: 'Go team',
    isNameDerived: false,
    lines: ['GO TEAM'],
    ...DEFAULT_SIGN_STYLE,
    templateId: null,
    createdAt: '2027-01-02T12:00:00.000Z',
    updatedAt: '2027-01-02T12:00:00.000Z',
    ...overrides
  };
}

/** Returns `count` signs named "Sign 1" and up, each edited one minute before the previous one. */
export function createSigns(count) {
  return Array.from({ length: count }, (_, index) =>
    createSign({
      id: `sign-${index + 1}`,
      name: `Sign ${index + 1}`,
      lines: [`SIGN ${index + 1}`],
      updatedAt: new Date(Date.UTC(2027, 0, 2, 12, -index)).toISOString()
    })
  );
}

/** Returns a pattern for the label of the card that opens the sign `name` in the editor. */
export function matchSignCard(name) {
  return new RegExp(`^${name}, Edited`);
}
