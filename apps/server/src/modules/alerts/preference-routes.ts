import {
  alertPrefs,
  alertPrefsChange,
  alertPrefsReply,
  withPrefsChange,
  type AlertPrefs,
} from '@edloan/domain/contract';
import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../platform/database/database';
import type { Api } from '../../platform/http/api';
import { writeOnce } from '../../platform/http/idempotency';
import type { Services } from '../../platform/services';
import { changePreferences } from '../customers/preferences';
import { customers } from '../customers/tables';

const selectPrefs = (db: Db, customerId: string) =>
  db
    .select({
      customer_id: customers.id,
      due_days: customers.remind_days,
      activity: customers.alert_on_activity,
      tranche: customers.alert_on_tranche,
    })
    .from(customers)
    .where(eq(customers.id, customerId));

async function savePrefs(tx: Db, customerId: string, prefs: AlertPrefs) {
  await changePreferences(tx, customerId, {
    remind_days: prefs.due_days,
    alert_on_activity: prefs.activity,
    alert_on_tranche: prefs.tranche,
  });
  return { customer_id: customerId, ...prefs };
}

export function alertPreferenceRoutes(api: Api, services: Services): void {
  const response = { 200: alertPrefsReply };

  api.get('/alert-prefs', { schema: { summary: 'Alert settings', response } }, async ({ caller }) =>
    onlyRow(await selectPrefs(services.db, caller.id)),
  );

  api.put(
    '/alert-prefs',
    { schema: { summary: 'Replace all the alert settings', body: alertPrefs, response } },
    (request) => writeOnce(services, request, (tx) => savePrefs(tx, request.caller.id, request.body)),
  );

  api.patch(
    '/alert-prefs',
    {
      schema: { summary: 'Change some alert settings, and leave the rest', body: alertPrefsChange, response },
    },
    (request) =>
      writeOnce(services, request, async (tx) => {
        const { caller, body } = request;
        const saved = onlyRow(await selectPrefs(tx, caller.id).for('no key update'));
        return savePrefs(tx, caller.id, withPrefsChange(saved, body));
      }),
  );
}
