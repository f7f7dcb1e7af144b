const MAX_STEM_LENGTH = 48;
const BYTES_PER_KB = 1000;

/** The name is plain ASCII, which every file system, URL and receiving app accepts. */
export function createFileName(signName, format) {
  const words = signName
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[a-z0-9]+/gi);
  return `${['Dotglow', ...(words ?? [])].join('-').slice(0, MAX_STEM_LENGTH)}.${format}`;
}

/** Returns `{ value, unit }` in the decimal units of the system's storage settings. */
export function describeFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KB);
  if (kilobytes < 1000) return { value: kilobytes, unit: 'kilobytes' };
  return { value: Math.round(kilobytes / 100) / 10, unit: 'megabytes' };
}
