import * as z from 'zod';

/**
 * Validates a response and strips its undeclared fields. The type provider's serializer does the
 * same by encoding, a direction that `z.compile` does not accelerate.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (data: unknown) => string {
  let compiledSchema: z.ZodType | undefined;
  return (data) => {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(data));
  };
}
