import fc from 'fast-check';
import { openApiDocument, type OPERATIONS } from '../support/openapi-operations.js';

export type Operation = (typeof OPERATIONS)[number];
export type FieldPath = string[];
/** Values that exist in the database or that no schema describes, by field name. */
export type KnownValues = Record<string, unknown[]>;

export interface GeneratedRequest {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  additionalProperties?: Schema | boolean;
  allOf?: Schema[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

const DAY_MS = 86_400_000;

function resolveSchema(schema: Schema): Schema {
  const name = schema.$ref?.split('/').at(-1);
  const target = name ? (openApiDocument.components?.schemas?.[name] as Schema) : schema.allOf?.[0];
  return target ? resolveSchema(target) : schema;
}

/** Describes the path parameters, query and body of `operation` as one object. */
export function buildRequestSchema({ parameters = [], requestBody }: Operation): Schema {
  const buildGroup = (location: string): Schema => {
    const group = parameters.flatMap((parameter) => ('in' in parameter && parameter.in === location ? parameter : []));
    return {
      properties: Object.fromEntries(group.map(({ name, schema }) => [name, schema as Schema])),
      required: group.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const body = requestBody && 'content' in requestBody && (Object.values(requestBody.content)[0]?.schema as Schema);
  const properties = { path: buildGroup('path'), query: buildGroup('query'), ...(body && { body }) };
  return { properties, required: Object.keys(properties) };
}

function buildStringArbitrary({ format, pattern, maxLength = 40 }: Schema): fc.Arbitrary<string> {
  const timestamp = fc.integer({ min: 1, max: 60 }).map((days) => new Date(Date.now() + days * DAY_MS).toISOString());
  if (format === 'uuid') return fc.noBias(fc.uuid({ version: 4 }));
  if (format === 'date-time') return timestamp;
  if (format === 'date') return timestamp.map((value) => value.slice(0, 10));
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: Math.min(maxLength, 40) });
}

export function buildValidArbitrary(reference: Schema, knownValues: KnownValues, name = ''): fc.Arbitrary<unknown> {
  const schema = resolveSchema(reference);
  const { properties, required = [], items, minimum = 0, maximum = 100 } = schema;
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map((variant) => buildValidArbitrary(variant, knownValues, name)));
  if (items) return fc.array(buildValidArbitrary(items, knownValues, name), { minLength: 1, maxLength: 2 });
  if (knownValues[name]?.length) return fc.constantFrom(...knownValues[name]);
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (properties) {
    const fields = Object.entries(properties).map(
      ([key, field]) => [key, buildValidArbitrary(field, knownValues, key)] as const,
    );
    return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
  }
  if (schema.type === 'object') return fc.constant({});
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer' || schema.type === 'number') {
    return fc.integer({ min: Math.max(minimum, 0), max: Math.min(maximum, minimum + 3) });
  }
  return buildStringArbitrary(schema);
}

export function listFields(reference: Schema, path: FieldPath = []): { path: FieldPath; schema: Schema }[] {
  const schema = resolveSchema(reference);
  const children = [
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((variant) => listFields(variant, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, field]) => listFields(field, [...path, key])),
    ...(schema.items ? listFields(schema.items, [...path, '0']) : []),
  ];
  return path.length > 1 ? [{ path, schema }, ...children] : children;
}

function listCursors(id: string): string[] {
  const sortKeys = [
    -1,
    1.5,
    2 ** 31,
    1e300,
    '',
    '\0',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '0000-01-01',
    [0, '\0'],
    null,
  ];
  return sortKeys.map((sortKey) => Buffer.from(JSON.stringify({ sortKey, id })).toString('base64url'));
}

/** Values that pass or barely fail validation, and so test the code behind it. */
export function listBoundaryValues({ path, schema }: ReturnType<typeof listFields>[number], existingIds: string[]) {
  const { type, format, items, minimum = 0, maximum = 2 ** 31, maxLength = 300, maxItems = 100 } = schema;
  if (path.at(-1) === 'cursor') return listCursors(existingIds[0] ?? '');
  if (format === 'uuid') return [...existingIds, '00000000-0000-0000-0000-000000000000', existingIds[0]?.toUpperCase()];
  if (format === 'date') return ['0000-01-01', '1900-01-01', '2027-02-30', '2200-01-01', '9999-12-31'];
  if (format === 'date-time') return ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9999999Z', '2027-01-01T00:00Z'];
  if (type === 'integer' || type === 'number') return [minimum - 1, minimum, 0.5, maximum, maximum + 1, 2 ** 53 - 1];
  if (items) return [[], Array(maxItems + 1).fill('a')];
  if (schema.enum ?? schema.properties) return ['constructor'];
  const longText = 'x'.repeat(Math.min(maxLength, 20_000));
  return ['', ' ', 'a\0', '\ud800', '%_\\\'":*&|!($1 :id', 'constructor', '👩‍⚕️ﷺİ', longText, `${longText}x`];
}

export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, [[]], { length: 1e9 }, 1e308),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

export function replaceField(target: unknown, [key, ...rest]: FieldPath, value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Array.isArray(target) ? [...target] : { ...(target as object) };
  return Object.assign(copy, { [key]: replaceField(Reflect.get(copy, key), rest, value) });
}
