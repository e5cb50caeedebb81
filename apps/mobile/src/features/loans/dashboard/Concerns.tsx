import { type Concern, formatDay, formatRupees } from '@edloan/domain';
import type { Loan } from '@edloan/domain/contract';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countedToNote } from '@/shared/lib/display/loan';
import { sentences } from '@/shared/lib/display/sentences';
import { i18n } from '@/shared/lib/i18n';
import { pathOf } from '@/shared/lib/queries';
import { ConcernCard } from '@/shared/ui/components/ConcernCard';
import { Icon } from '@/shared/ui/components/Icon';
import { Text } from '@/shared/ui/components/Text';

import { useLoanIdentity } from '../LoanIdentity';
import type { DashboardSlots } from './slots';

const looks = {
  overdue: { tone: 'error', icon: CircleAlert },
  charges: { tone: 'warning', icon: ReceiptIndianRupee },
  due_soon: { tone: 'info', icon: CalendarClock },
} as const;

function wordsFor(owed: Exclude<Concern<Loan>, { kind: 'returned' }>) {
  const t = i18n.getFixedT(null, 'loans', 'concern');
  const amount = formatRupees(owed.amount);
  if (owed.kind === 'charges') return { title: t('charges', { amount }), detail: t('chargesDetail') };

  const { kind, days, loan } = owed;
  const values = { amount, date: formatDay(owed.date), count: Math.abs(days) };
  if (kind === 'overdue') {
    const detail = sentences(
      t('overdueDetail', values),
      loan.unpaid_charges > 0 && t('plusCharges', { amount: formatRupees(loan.unpaid_charges) }),
      countedToNote(loan),
    );
    return { title: t('overdue', values), detail };
  }
  if (days < 0) return { title: t('wasDue', values), detail: t('wasDueDetail') };
  return { title: days === 0 ? t('dueToday', values) : t('dueIn', values), detail: t('dueDetail', values) };
}

interface ConcernProps {
  /** With several loans, each concern says which it is about. */
  nameLoans: boolean;
  slots: DashboardSlots;
}

function OneConcern({ concern, nameLoans, slots }: ConcernProps & { concern: Concern<Loan> }) {
  const { t } = useTranslation('loans');
  const whose = useLoanIdentity(nameLoans ? concern.loan : undefined);
  if (concern.kind === 'returned') {
    return <slots.ReturnedRequest loanId={concern.loan.id} request={concern.request} whose={whose} />;
  }
  return (
    <ConcernCard
      {...wordsFor(concern)}
      {...looks[concern.kind]}
      whose={whose}
      opens={t('pay.title')}
      onPress={() => router.navigate(pathOf('pay', concern.loan.id))}
    />
  );
}

export function Concerns({ concerns, ...shown }: ConcernProps & { concerns: Concern<Loan>[] }) {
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
      {concerns.map((concern) => (
        <OneConcern
          key={concern.kind === 'returned' ? concern.request.id : concern.kind + concern.loan.id}
          concern={concern}
          {...shown}
        />
      ))}
    </View>
  );
}
