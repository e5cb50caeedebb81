import type { core, ZodType } from 'zod';

/** Fields that decide what the app may show and do, so that an unknown value cannot be passed over. */
const MUST_BE_KNOWN: PropertyKey[] = ['role'];

/** One of a list of kinds or statuses, which a newer server has added to. */
function isNewValue(issue: core.$ZodIssue): boolean {
  if (issue.code !== 'invalid_value' || MUST_BE_KNOWN.includes(issue.path.at(-1) ?? '')) return false;
  return issue.values.length > 1 && typeof issue.input === typeof issue.values[0];
}

/** Undefined where the data does not have the shape. A field, kind or status that is new to the app is let through. */
export function readReply<Reply>(shape: ZodType<Reply>, data: unknown): Reply | undefined {
  const read = shape.safeParse(data, { reportInput: true });
  if (read.success) return read.data;
  return read.error.issues.every(isNewValue) ? (data as Reply) : undefined;
}
