import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

function compile(schema: z.ZodType): (reply: unknown) => string {
  const described = z.toJSONSchema(schema, {
    target: 'draft-7',
    override({ jsonSchema: node }) {
      // As a choice of types, a nullable value would be run through a validator on every reply.
      if (node.anyOf?.length === 2 && node.anyOf[1]?.type === 'null') {
        Object.assign(node, node.anyOf[0], { nullable: true });
        delete node.anyOf;
      }
    },
  });
  return fastJson(described as Schema);
}

/**
 * Writes a reply from its schema, so no field outside the contract can get out.
 * `check` also holds each reply to the contract, which is slow.
 */
export function replySerializer(check: boolean): FastifySerializerCompiler<z.ZodType> {
  return ({ schema }) => {
    let write: ReturnType<typeof compile> | undefined;
    return (reply) => (write ??= compile(schema))(check ? schema.parse(reply) : reply);
  };
}
