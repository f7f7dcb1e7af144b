/** The props whose values are constants in the source. No other prop may carry a string. */
const ENUM_PROP_NAMES = new Set([
  'dotStyle',
  'effect',
  'feature',
  'format',
  'productType',
  'source',
  'sport',
  'status'
]);

function isAllowedProp([name, value]) {
  if (typeof value === 'string') return ENUM_PROP_NAMES.has(name);
  return typeof value === 'number' || typeof value === 'boolean';
}

/** Drops every prop that could hold text typed by the user. */
export function sanitizeEventProps(props) {
  return Object.fromEntries(Object.entries(props).filter(isAllowedProp));
}
