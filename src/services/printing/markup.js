const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

/** A template tag for HTML. It escapes every value but its own results, and omits false and null. */
export function markup(strings, ...values) {
  let source = strings[0];
  values.forEach((value, index) => {
    source += renderValue(value) + strings[index + 1];
  });
  return new Markup(source);
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false ? '' : String(value ?? '').replace(/[&<>"']/g, (match) => ENTITIES[match]);
}
