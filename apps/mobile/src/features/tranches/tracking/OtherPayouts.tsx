import { formatDay } from '@edloan/domain';
import type { Tranche } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { useSchedule } from '@/shared/lib/queries';
import { Amount } from '@/shared/ui/components/Amount';
import { ListRow } from '@/shared/ui/components/ListRow';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';

/** Tranches that the lender paid with no request in the app, so that the tab adds up to all that was disbursed. */
export function OtherPayouts({ loanId, requests }: { loanId: string; requests: Tranche[] }) {
  const { t } = useTranslation('tranches');
  const requested = new Set(requests.map(({ utr, payout_cancelled_on }) => !payout_cancelled_on && utr));
  const payouts = useSchedule(loanId).data?.disbursements.filter(
    ({ reference }) => !requested.has(reference),
  );
  if (!payouts?.length) return null;

  return (
    <>
      <SectionLabel>{t('tab.otherPayouts')}</SectionLabel>
      <RowGroup>
        {payouts.reverse().map(({ reference, date, amount }) => (
          <ListRow
            key={reference}
            title={formatDay(date)}
            detail={t('tab.payout', { utr: reference })}
            trailing={<Amount paise={amount} variant="lead" tone="navy" />}
          />
        ))}
      </RowGroup>
    </>
  );
}
