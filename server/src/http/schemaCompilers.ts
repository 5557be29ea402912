import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';

export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (input) => {
    const { data, error } = compiledSchema.safeParse(input);
    return error ? { error } : { value: data };
  };
};

/** Sends only the fields that the response schema declares. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, url }) => {
  const compiledSchema = z.compile(schema);
  return (response) => {
    const { data, error } = compiledSchema.safeParse(response);
    if (error) throw new Error(`response of ${url} violates its schema`, { cause: error });
    return JSON.stringify(data);
  };
};
