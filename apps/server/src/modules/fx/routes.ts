import { fxBody, fxListReply, fxQuery, fxReply } from '@edloan/domain/contract';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import { wholeList } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { freshRate, listRates, refuseIfFarOff, setRate } from './rates';

export function fxRoutes(api: Api, services: Services): void {
  api.get(
    '/fx-rate',
    {
      schema: {
        summary: 'Rupees for one unit of a currency',
        querystring: fxQuery,
        response: { 200: fxReply },
      },
    },
    async ({ query }) => {
      const rate = await freshRate(services.db, query.currency, services.clock.now());
      if (!rate) throw new Refusal('no_rate', `There is no recent exchange rate for ${query.currency}`);
      return rate;
    },
  );

  api.get(
    '/fx-rates',
    { schema: { summary: 'Every exchange rate that has been set', response: { 200: fxListReply } } },
    async () => wholeList(await listRates(services.db, services.clock.now())),
  );

  api.put(
    '/staff/fx-rate',
    { schema: { summary: 'Set an exchange rate', body: fxBody, response: { 200: fxReply } } },
    (request) =>
      writeOnce(services, request, async (tx, now) => {
        const { currency, rate, confirm } = request.body;
        if (!confirm) await refuseIfFarOff(tx, currency, rate);
        return setRate(tx, currency, rate, now);
      }),
  );
}
