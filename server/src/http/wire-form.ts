import * as z from 'zod';

/** A codec's input is its form on the wire, in replies too. */
export function describeWireForm(schema: z.ZodType): object {
  return z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });
}

/**
 * For a large part of a reply that has no codec, and so is the same on the wire. It is checked by
 * parsing, since zod goes twice through whatever has a check in order to encode it.
 */
export function plainPart<Part>(schema: z.ZodType<Part, Part>): z.ZodType<Part, Part> {
  const check = (part: Part): Part => schema.parse(part);
  const documented = z.custom<Part>().meta({ ...describeWireForm(schema) });
  return z.codec(documented, z.custom<Part>(), { decode: check, encode: check });
}
