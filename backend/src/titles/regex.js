/** Template tag for a case-insensitive regular expression that embeds vocabulary alternations. */
export function regex(strings, ...sources) {
  return new RegExp(String.raw(strings, ...sources), 'i');
}

/** Like `regex`, with the global flag that `matchAll` and `replaceAll` require. */
export function globalRegex(strings, ...sources) {
  return new RegExp(String.raw(strings, ...sources), 'gi');
}
