import { RuleError } from '@edloan/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeFault, isDatabaseAway } from '../failures';
import { FileStoreError } from '../files/file-store';
import { notFound, Refusal } from '../refusal';
import { letSenderFinish, mayNeverEnd } from './body-limits';
import { statusOf } from './statuses';

function fromValidation({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return notFound();
  const fields: Record<string, string> = {};
  for (const { instancePath, message } of validation) {
    const field = instancePath.split('/')[1];
    if (field) fields[field] ??= message ?? 'This is not valid';
  }
  const [first] = Object.values(fields);
  return first
    ? new Refusal('invalid', first, { fields })
    : new Refusal('invalid', 'Send the fields as a JSON object');
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof RuleError) {
    const { field } = error.subject;
    return new Refusal(error.code, error.message, field ? { fields: { [field]: error.message } } : {});
  }
  if (error.validation) return fromValidation(error);
  if (error.statusCode === 413) return new Refusal('too_large', 'This request is too large');
  if (error.statusCode === 415)
    return new Refusal('wrong_content_type', 'Send JSON, or multipart for a file');
  if (error.statusCode === 403 || error.statusCode === 404) return notFound();
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('unreadable', 'The request could not be read. Check that it is valid JSON');
  }
  return null;
}

function asOutage(error: unknown): Refusal {
  if (error instanceof FileStoreError) {
    return new Refusal('files_unavailable', 'Files cannot be saved or opened just now. Try again shortly');
  }
  if (isDatabaseAway(error))
    return new Refusal('unavailable', 'The service is away just now. Try again shortly');
  return new Refusal('server_error', 'Something went wrong on our side. Try again');
}

export async function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  let refusal = asRefusal(error);
  if (!refusal) {
    request.log.error(`${request.method} ${request.routeOptions.url} failed: ${describeFault(error)}`);
    refusal = asOutage(error);
  }
  await letSenderFinish(request);
  if (mayNeverEnd(request)) reply.header('connection', 'close');
  const wait = refusal.reply.retry_after_seconds;
  if (wait !== undefined) reply.header('retry-after', wait);
  reply.removeHeader('content-disposition').removeHeader('content-length');
  return reply
    .code(statusOf(refusal.reply.code))
    .type('application/json')
    .send(JSON.stringify(refusal.reply));
}
