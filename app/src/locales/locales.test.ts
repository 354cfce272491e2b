import * as areas from './areas';

/** Each text's key, with the values that it fills in. */
function outlineOf(texts: object | string, key = ''): string[] {
  if (typeof texts !== 'string') {
    return Object.entries(texts)
      .flatMap(([name, inner]) => outlineOf(inner, `${key}.${name}`))
      .sort();
  }
  // A singular may spell its count out.
  const values = (texts.match(/%\{\w+\}/g) ?? []).filter((value) => value !== '%{count}' || !key.endsWith('.one'));
  return [[key, ...new Set(values.sort())].join(' ')];
}

test.each(Object.entries(areas))(
  '%s has the same keys and values to fill in in both languages',
  (_area, { en, it }) => {
    expect(outlineOf(it)).toEqual(outlineOf(en));
  },
);
