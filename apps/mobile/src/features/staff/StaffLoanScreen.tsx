import type { Loan } from '@edloan/domain/contract';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountEvents } from '@/shared/lib/queries';
import { useRefresh } from '@/shared/lib/queries/useRefresh';
import { Card } from '@/shared/ui/components/Card';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ListRow } from '@/shared/ui/components/ListRow';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { Screen } from '@/shared/ui/components/Screen';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { LoanFigures } from '@/shared/ui/connected/LoanFigures';
import { PagedList } from '@/shared/ui/connected/PagedList';

import { EntryRow } from './EntryRow';
import { LenderDifference, LoanDues } from './LoanDues';
import { LoanGate } from './LoanGate';

function LoanTools({ loan }: { loan: Loan }) {
  const { t } = useTranslation(['staff', 'publish']);
  const activity = useAccountEvents(loan.id);
  const open = (tool: string) => () => router.navigate(`/queue/loan/${loan.id}/${tool}`);

  return (
    <Screen title={t('loan.title')} subtitle={loan.loan_number} leave="back" refresh={useRefresh()}>
      <PagedList
        query={activity}
        header={
          <>
            <LenderDifference loan={loan} />
            <LoanFigures loan={loan}>
              <LoanDues loan={loan} />
            </LoanFigures>
            <RowGroup>
              {loan.status !== 'closed' && (
                <ListRow icon={ReceiptIndianRupee} title={t('post.title')} onPress={open('post')} />
              )}
              <ListRow icon={FileUp} title={t('publish:title')} onPress={open('publish')} />
            </RowGroup>
            <View className="pb-1">
              <SectionLabel>{t('loan.activity')}</SectionLabel>
            </View>
          </>
        }
        renderItem={(entry) => (
          <Card flush>
            <EntryRow entry={entry} />
          </Card>
        )}
        empty={<EmptyState title={t('loan.noActivity')} />}
      />
    </Screen>
  );
}

export function StaffLoanScreen() {
  const { t } = useTranslation('staff');
  return <LoanGate title={t('loan.title')}>{(loan) => <LoanTools loan={loan} />}</LoanGate>;
}
