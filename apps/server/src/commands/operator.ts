import {
  formatRupees,
  MAX_NAME_LENGTH,
  MAX_REMARK_LENGTH,
  parseCustomerId,
  parseEmail,
} from '@edloan/domain';
import { textInput } from '@edloan/domain/contract';
import { addStaff, liftLock, removeStaff } from '../modules/auth/operator';
import { parseAnyMobile } from '../modules/customers/mobiles';
import { findRequestId } from '../modules/tranches/access';
import { voidRequest } from '../modules/tranches/moves';
import type { Db } from '../platform/database/database';
import { openPostgres } from '../platform/database/postgres';
import { Refusal } from '../platform/refusal';
import { readDatabaseUrl } from '../platform/settings';

async function withDatabase<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
  const database = await openPostgres(readDatabaseUrl(process.env));
  return work(database.db).finally(database.close);
}

function required(value: string | null | undefined, message: string): string {
  if (!value) throw new Refusal('invalid', message);
  return value;
}

const customerId = (text: string) => required(parseCustomerId(text), 'The ID must be 8 to 12 digits');
const plainText = (text: string, option: string, max: number) =>
  required(textInput(max).safeParse(text).data, `${option} must be text of 1 to ${max} characters`);

export async function staffAdd(given: {
  id: string;
  name: string;
  mobile: string;
  email?: string;
}): Promise<void> {
  const staff = {
    customer_id: customerId(given.id),
    name: plainText(given.name, '--name', MAX_NAME_LENGTH),
    mobile: required(
      parseAnyMobile(given.mobile),
      '--mobile must be a 10-digit Indian mobile, or start with + and its country code',
    ),
    email:
      given.email === undefined
        ? null
        : required(parseEmail(given.email), '--email must be an e-mail address'),
  };
  const { wasCustomer } = await withDatabase((db) => addStaff(db, staff, new Date()));
  const note = wasCustomer
    ? ' They are also a customer, and cannot act for the lender on their own loans.'
    : '';
  console.log(`${staff.customer_id} can now sign in as staff.${note}`);
}

export async function staffRemove(id: string): Promise<void> {
  await withDatabase((db) => removeStaff(db, customerId(id)));
  console.log(`${id} is no longer staff, and is signed out.`);
}

export async function trancheVoid(numberOrId: string, reason: string): Promise<void> {
  const remark = plainText(reason, '--reason', MAX_REMARK_LENGTH);
  const request = await withDatabase((db) =>
    db.transaction(async (tx) => voidRequest(tx, await findRequestId(tx, numberOrId), remark, new Date())),
  );
  console.log(
    `Request ${request.number} is now Rejected, and ${formatRupees(request.amount ?? 0)} of the limit is free again.`,
  );
}

export async function unlock(id: string): Promise<void> {
  await withDatabase((db) => liftLock(db, customerId(id)));
  console.log(`${id} can sign in again.`);
}
