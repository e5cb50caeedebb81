import compress from '@fastify/compress';
import { MINUTE_MS } from '@edloan/domain';
import { aboutReply, healthReply } from '@edloan/domain/contract';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { alertPreferenceRoutes } from './modules/alerts/preference-routes';
import { alertRoutes } from './modules/alerts/routes';
import { trackActivity } from './modules/auth/activity';
import { deviceRoutes } from './modules/auth/device-routes';
import { guardRoutes } from './modules/auth/guard';
import { authRoutes } from './modules/auth/routes';
import { publishRoutes } from './modules/documents/publish-routes';
import { documentRoutes } from './modules/documents/routes';
import { fxRoutes } from './modules/fx/routes';
import { changeRoutes } from './modules/loans/change-routes';
import { eventRoutes } from './modules/loans/event-routes';
import { liveRoute } from './modules/live/routes';
import { isPartyToLoan } from './modules/loans/party';
import { loanRoutes } from './modules/loans/routes';
import { searchRoutes } from './modules/search/routes';
import { attachmentRoutes } from './modules/tranches/attachment-routes';
import { proofRoutes } from './modules/tranches/proof-routes';
import { queueRoutes } from './modules/tranches/queue-routes';
import { trancheRoutes } from './modules/tranches/routes';
import type { Api } from './platform/http/api';
import { mayNeverEnd } from './platform/http/body-limits';
import { answerError } from './platform/http/error-handler';
import { replayAsSent } from './platform/http/idempotency';
import { describeApi } from './platform/http/openapi';
import { notFound } from './platform/refusal';
import { replySerializer } from './platform/http/serializer';
import { serveWebApp } from './platform/http/web-app';
import type { Services } from './platform/services';
import { isLoopback, type Settings } from './platform/settings';
import { acceptUploads } from './platform/uploads/upload';

const MAX_JSON_BYTES = 64 * 1024;

export interface AppOptions extends Partial<Pick<Settings, 'tls' | 'trustProxy' | 'codesPerHour'>> {
  logger?: FastifyServerOptions['logger'];
  /** Holds every reply to the contract. It is slow, so only tests ask for it. */
  checkReplies?: boolean;
}

/** Builds the API and the web app without listening. */
export async function buildApp(services: Services, options: AppOptions = {}): Promise<Api> {
  const api: Api = Fastify({
    ...(options.tls && { https: options.tls }),
    logger: options.logger ?? false,
    trustProxy: options.trustProxy ?? ((address, hop) => hop === 0 && isLoopback(address)),
    bodyLimit: MAX_JSON_BYTES,
    // A slow upload may take long, but not stand still.
    connectionTimeout: 2 * MINUTE_MS,
    requestTimeout: 60 * MINUTE_MS,
    frameworkErrors: (_, request, reply) =>
      void answerError(Object.assign(notFound(), { code: '' }), request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(replySerializer(options.checkReplies ?? false));
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => Promise.reject(notFound()));
  acceptEmptyJson(api);
  replayAsSent(api);
  const encrypted = Boolean(options.tls || options.trustProxy);
  api.addHook('onRequest', (request, reply, next) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (encrypted) reply.header('strict-transport-security', 'max-age=31536000');
    if (mayNeverEnd(request)) reply.header('connection', 'close');
    next();
  });
  await acceptUploads(api);
  // A schedule shrinks to about an eighth at the lightest setting, which matters on a weak connection.
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  const activity = trackActivity(services.db);
  api.addHook('onClose', activity.stop);
  guardRoutes(api, services, activity);

  await describeApi(api);
  await serveWebApp(api);
  statusRoutes(api, services);
  authRoutes(api, services, options.codesPerHour);
  deviceRoutes(api, services, activity);
  loanRoutes(api, services);
  changeRoutes(api, services);
  eventRoutes(api, services);
  trancheRoutes(api, services);
  attachmentRoutes(api, services);
  queueRoutes(api, services);
  searchRoutes(api, services);
  proofRoutes(api, services);
  documentRoutes(api, services);
  publishRoutes(api, services);
  fxRoutes(api, services);
  alertRoutes(api, services, isPartyToLoan);
  alertPreferenceRoutes(api, services);
  await liveRoute(api, services);
  return api;
}

/** Many clients send the JSON content type on every call, with or without a body. */
function acceptEmptyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parse(request, body || '{}', done),
  );
}

function statusRoutes(api: Api, { db, about }: Services): void {
  const config = { public: true };
  api.get(
    '/health',
    { config, schema: { summary: 'Whether the server can work', response: { 200: healthReply } } },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
  api.get(
    '/about',
    { config, schema: { summary: 'The lender, and whether this is a demo', response: { 200: aboutReply } } },
    () => about,
  );
}
