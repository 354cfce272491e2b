import { z } from 'zod';

/** What a schema says of one value, as JSON Schema. */
export type Shape = z.core.JSONSchema.JSONSchema;

/** Nullable values and unions become one shape, with all that any of their branches allows. */
export function flatten({ anyOf = [], ...shape }: Shape): Shape {
  return anyOf
    .map(flatten)
    .reduce((all, branch) => ({ ...branch, ...all, properties: { ...branch.properties, ...all.properties } }), shape);
}

export function shapeOf(schema: z.ZodType): Shape {
  return flatten(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
}
