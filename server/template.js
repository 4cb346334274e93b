/** Fills each `{name}` that `values` has, in one pass, so a value is never read as a slot. */
export function fillTemplate(template, values, escape) {
  return template.replace(/\{(\w+)\}/g, (slot, name) =>
    Object.hasOwn(values, name) ? escape(String(values[name])) : slot,
  );
}

export const escapeMarkup = (text) =>
  text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
