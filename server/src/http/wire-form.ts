import * as z from 'zod';

/** A codec's input is its form on the wire, in replies too. */
export function describeWireForm(schema: z.ZodType): object {
  return z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });
}

/**
 * For a large part of a reply that has no codec, and that is built from its schema's own list of
 * fields. It is documented, and sent as it is: encoding would only copy every cell.
 */
export function plainPart<Part>(schema: z.ZodType<Part, Part>): z.ZodType<Part, Part> {
  return z.custom<Part>().meta({ ...describeWireForm(schema) });
}
