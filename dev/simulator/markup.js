import { escape } from 'es-toolkit';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Markup) return value.source;
  return value === false ? '' : escape(String(value ?? ''));
}

/** Template tag for HTML and XML. Escapes each value unless it is itself markup. */
export function markup(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

/** Serializes `value` for use inside a script element. */
export function renderScriptJson(value) {
  return new Markup(JSON.stringify(value).replaceAll('<', '\\u003c'));
}
