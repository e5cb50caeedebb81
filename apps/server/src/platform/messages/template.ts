export const PLACEHOLDER = /\{(\w+)\}/g;

/** Fills in each `{name}` that has a value. It takes one pass, so a value is never read as part of the template. */
export function fillTemplate(
  template: string,
  values: Record<string, string>,
  encode = (value: string) => value,
): string {
  const byName = new Map(Object.entries(values));
  return template.replace(PLACEHOLDER, (whole, name: string) => {
    const value = byName.get(name);
    return value === undefined ? whole : encode(value);
  });
}
