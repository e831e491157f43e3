/** Markup in which every interpolated text has been escaped. */
export interface Html {
  markup: string;
}

/** Null and false render nothing. */
export type HtmlValue = Html | string | number | null | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, except the result of another `html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = values.map((value, index) => renderValue(value) + strings[index + 1]);
  return { markup: strings[0] + parts.join('') };
}
