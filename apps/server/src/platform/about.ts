import type { About } from '@edloan/domain/contract';
import type { LenderSettings } from './settings';

export function aboutLender(settings: LenderSettings): Omit<About, 'demo'> {
  return {
    lender_name: settings.lenderName,
    support_contact: settings.supportContact,
    payment_details: settings.paymentDetails,
    payment_upi_id: settings.paymentUpiId,
  };
}
