import type { InboxAlert } from '@edloan/domain/contract';
import { router } from 'expo-router';

import { pathOf } from '@/shared/lib/queries';

/** Goes to what an alert is about. */
export function openAlert({ kind, loan_id, ref_id }: InboxAlert): void {
  if (kind === 'tranche_status' && ref_id) return router.navigate(pathOf('tranche', ref_id));
  const isDocument = ref_id !== null && ref_id !== loan_id;
  const tab = kind === 'due_reminder' ? 'schedule' : isDocument ? 'documents' : 'summary';
  router.navigate(pathOf('loans', loan_id, `?tab=${tab}`), { withAnchor: true });
}
