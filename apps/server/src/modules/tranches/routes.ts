import {
  doneReply,
  editRequestBody,
  idParams,
  payeeListReply,
  requestFieldsBody,
  submitBody,
  trancheDetailReply,
  trancheEventListReply,
  trancheListQuery,
  trancheListReply,
  versionBody,
} from '@edloan/domain/contract';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../../platform/database/database';
import { DONE, type Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { wholeList } from '../../platform/http/paging';
import { discardFiles } from '../../platform/files/stored-files';
import type { Services } from '../../platform/services';
import { findLoan } from '../loans/access';
import { findRequest } from './access';
import { createDraft, deleteDraft, dismissReturned, editRequest } from './drafts';
import { pageOfRequests } from './list';
import { cancelRequest } from './moves';
import { earlierPayees } from './payees';
import { detailOf } from './present';
import { submitWithChanges } from './submit-changes';
import type { TrancheRow } from './tables';

export function trancheRoutes(api: Api, services: Services): void {
  const { db } = services;
  const detail = { params: idParams, response: { 200: trancheDetailReply } };
  const done = { params: idParams, response: { 200: doneReply } };
  const change = (request: FastifyRequest, work: (tx: Db, now: Date) => Promise<TrancheRow>) =>
    writeOnce(services, request, async (tx, now) => detailOf(tx, await work(tx, now), request.caller));

  api.get(
    '/loans/:id/tranches',
    {
      schema: {
        summary: "A loan's requests: newest first, or with those still to finish ahead of the rest",
        params: idParams,
        querystring: trancheListQuery,
        response: { 200: trancheListReply },
      },
    },
    async ({ caller, params, query }) => {
      const loan = await findLoan(db, caller, params.id);
      return pageOfRequests(db, caller, loan.id, query);
    },
  );

  api.get(
    '/loans/:id/payees',
    {
      schema: {
        summary: "The payees of the borrower's earlier requests, latest first",
        params: idParams,
        response: { 200: payeeListReply },
      },
    },
    async ({ caller, params }) =>
      wholeList(await earlierPayees(db, await findLoan(db, caller, params.id, 'borrow'), caller.id)),
  );

  api.post(
    '/loans/:id/tranches',
    {
      schema: {
        summary: 'Start a draft',
        params: idParams,
        body: requestFieldsBody,
        response: { 201: trancheDetailReply },
      },
    },
    async (request, reply) => {
      const draft = await change(request, (tx, now) =>
        createDraft(tx, request.caller, request.params.id, request.body, now),
      );
      return reply.code(201).send(draft);
    },
  );

  api.get(
    '/tranches/:id',
    { schema: { summary: 'A request with its files and timeline', ...detail } },
    ({ caller, params }) =>
      // One snapshot, so that the version, the files and the timeline agree.
      db.transaction(async (tx) => detailOf(tx, await findRequest(tx, caller, params.id), caller), {
        isolationLevel: 'repeatable read',
      }),
  );

  api.get(
    '/tranches/:id/events',
    {
      schema: {
        summary: "A request's timeline, oldest first",
        params: idParams,
        response: { 200: trancheEventListReply },
      },
    },
    async ({ caller, params }) =>
      wholeList((await detailOf(db, await findRequest(db, caller, params.id), caller)).events),
  );

  api.put(
    '/tranches/:id',
    { schema: { summary: 'Edit a Draft or Returned request', body: editRequestBody, ...detail } },
    (request) =>
      change(request, (tx, now) => editRequest(tx, request.caller, request.params.id, request.body, now)),
  );

  api.post(
    '/tranches/:id/submit',
    { schema: { summary: 'Submit or resubmit a request', body: submitBody, ...detail } },
    async (request) => {
      let dropped: string[] = [];
      const reply = await change(request, async (tx, now) => {
        const done = await submitWithChanges(tx, request.caller, request.params.id, request.body, now);
        dropped = done.droppedFiles;
        return done.tranche;
      });
      await discardFiles(services, dropped);
      return reply;
    },
  );

  api.post(
    '/tranches/:id/cancel',
    { schema: { summary: 'Cancel a Submitted request', body: versionBody, ...detail } },
    (request) =>
      change(request, (tx, now) =>
        cancelRequest(tx, request.caller, request.params.id, request.body.version, now),
      ),
  );

  api.post(
    '/tranches/:id/dismiss',
    { schema: { summary: 'Take a Returned request off the dashboard', ...done } },
    (request) =>
      writeOnce(services, request, (tx) =>
        dismissReturned(tx, request.caller, request.params.id).then(() => DONE),
      ),
  );

  api.delete('/tranches/:id', { schema: { summary: 'Delete a draft', ...done } }, async (request) => {
    await discardFiles(
      services,
      await writeOnce(services, request, (tx) => deleteDraft(tx, request.caller, request.params.id)),
    );
    return DONE;
  });
}
