class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return String(value ?? '').replace(
    /[&<>"']/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/**
 * A template tag that escapes every interpolated value, except the results of
 * other `html` templates. Null renders nothing. The result's `source` is the text.
 */
export function html(strings, ...values) {
  return new Markup(
    strings.map((text, index) => text + serializeValue(values[index])).join(''),
  );
}

/** Wraps `styleSheet`, which must not contain user input, in a style element. */
export function createStyleElement(styleSheet) {
  return new Markup(`<style>${styleSheet}</style>`);
}
