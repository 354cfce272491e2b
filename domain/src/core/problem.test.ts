import { expect, test } from 'vitest';

test('no two areas use one code, which would give one of them the other’s words', () => {
  const lists = Object.values(import.meta.glob('../*/problems.ts', { eager: true })).flatMap(Object.values);
  const codes = lists.flatMap(Object.keys);
  expect(codes).toContain('not_found');
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
