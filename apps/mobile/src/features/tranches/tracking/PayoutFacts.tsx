import { formatDay, rowTakingIn } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { useTranslation } from 'react-i18next';

import { useSchedule } from '@/shared/lib/queries';
import { Divider } from '@/shared/ui/components/Divider';
import { Fact } from '@/shared/ui/components/Fact';

/** What a payout did to the schedule. */
export function PayoutFacts({ loan, utr }: { loan: Loan; utr: string }) {
  const { t } = useTranslation('tranches');
  const schedule = useSchedule(loan.id).data;
  const payout = schedule?.disbursements.find(({ reference }) => reference === utr);
  const first = schedule && payout && rowTakingIn(schedule.items, payout);
  if (!first) return null;
  // The first row has interest for part of a month only.
  const following = schedule.items.find((row) => row.due_date > first.due_date);
  const fullEmi = loan.first_emi;

  return (
    <>
      <Divider />
      <Fact
        label={t('payout.first')}
        paise={first.amount}
        note={t('payout.due', { date: formatDay(first.due_date) })}
      />
      {following && following.amount !== first.amount && (
        <Fact
          label={t('payout.following')}
          paise={following.amount}
          note={t('payout.due', { date: formatDay(following.due_date) })}
        />
      )}
      {following && fullEmi && fullEmi.due_date > following.due_date && (
        <Fact
          label={t('payout.fullEmi')}
          paise={fullEmi.amount}
          note={t('payout.from', { date: formatDay(fullEmi.due_date) })}
        />
      )}
    </>
  );
}
