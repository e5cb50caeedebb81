import { type Concern, formatDay, formatRupees } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { maskedLoanNumber } from '@/shared/lib/display/loan';
import { i18n } from '@/shared/lib/i18n';
import { pathOf } from '@/shared/lib/queries';
import { ConcernCard } from '@/shared/ui/components/ConcernCard';
import { Icon } from '@/shared/ui/components/Icon';
import { Text } from '@/shared/ui/components/Text';

import type { DashboardSlots } from './slots';

type Owed = Exclude<Concern<Loan>, { kind: 'returned' }>;

function wordsFor({ kind, days, loan, ...owed }: Owed) {
  const t = i18n.getFixedT(null, 'loans', 'concern');
  const values = { amount: formatRupees(owed.amount), date: formatDay(owed.date), count: Math.abs(days) };
  if (kind === 'overdue') {
    const charges =
      loan.unpaid_charges > 0 ? [t('plusCharges', { amount: formatRupees(loan.unpaid_charges) })] : [];
    return { title: t('overdue', values), detail: [t('overdueDetail', values), ...charges].join(' ') };
  }
  if (days < 0) return { title: t('wasDue', values), detail: t('wasDueDetail') };
  return { title: days === 0 ? t('dueToday', values) : t('dueIn', values), detail: t('dueDetail', values) };
}

function MoneyOwed({ owed, whose }: { owed: Owed; whose?: string }) {
  const overdue = owed.kind === 'overdue';
  return (
    <ConcernCard
      {...wordsFor(owed)}
      tone={overdue ? 'error' : 'info'}
      icon={overdue ? CircleAlert : CalendarClock}
      whose={whose}
      onPress={() => router.navigate(pathOf('loans', owed.loan.id, '?tab=schedule'))}
    />
  );
}

interface ConcernsProps {
  concerns: Concern<Loan>[];
  /** With several loans, each concern says which it is about. */
  nameLoans: boolean;
  slots: DashboardSlots;
}

export function Concerns({ concerns, nameLoans, slots }: ConcernsProps) {
  const { t } = useTranslation('loans');
  if (concerns.length === 0) {
    return (
      <View className="flex-row items-center gap-2 px-1">
        <Icon icon={CircleCheck} size={18} tone="success" />
        <Text variant="label" tone="success" className="flex-1">
          {t('dashboard.allClear')}
        </Text>
      </View>
    );
  }
  return (
    <View role="region" aria-label={t('dashboard.attention')} className="gap-2">
      {concerns.map((concern) => {
        const { id, borrower_name: name, loan_number } = concern.loan;
        const whose = nameLoans
          ? t('card.identity', { name, number: maskedLoanNumber(loan_number) })
          : undefined;
        return concern.kind === 'returned' ? (
          <slots.ReturnedRequest
            key={concern.request.id}
            loanId={id}
            request={concern.request}
            whose={whose}
          />
        ) : (
          <MoneyOwed key={concern.kind + id} owed={concern} whose={whose} />
        );
      })}
    </View>
  );
}
