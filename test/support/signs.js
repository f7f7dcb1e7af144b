import { DEFAULT_SIGN_STYLE } from '../../constants/sign';

export function createSign(overrides) {
  return {
    id: 'sign-1',
    name: 'Go team',
    lines: ['GO TEAM'],
    ...DEFAULT_SIGN_STYLE,
    templateId: null,
    createdAt: '2027-01-02T12:00:00.000Z',
    updatedAt: '2027-01-02T12:00:00.000Z',
    ...overrides
  };
}
