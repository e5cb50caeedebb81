import { maskEmail, maskMobile } from '@edloan/domain';
import type { Customer } from '@edloan/domain/contract';
import type { CustomerRow } from './tables';

export function presentCustomer(row: CustomerRow): Customer {
  const { id, customer_id, name, type, role } = row;
  const email = row.email && maskEmail(row.email);
  return {
    id,
    customer_id,
    name,
    type,
    role,
    email,
    mobile: row.mobile && maskMobile(row.mobile),
    created_at: row.created_at.toISOString(),
  };
}
