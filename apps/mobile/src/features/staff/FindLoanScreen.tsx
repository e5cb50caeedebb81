import { loanSearchReply } from '@edloan/domain/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loanStatusName } from '@/shared/lib/display/loan';
import { pagedQuery } from '@/shared/lib/queries';
import { Card } from '@/shared/ui/components/Card';
import { EmptyState } from '@/shared/ui/components/EmptyState';
import { ListRow } from '@/shared/ui/components/ListRow';
import { Screen } from '@/shared/ui/components/Screen';
import { TextField } from '@/shared/ui/components/TextField';
import { PagedList } from '@/shared/ui/connected/PagedList';

const TYPING_PAUSE_MS = 250;

export function FindLoanScreen() {
  const { t } = useTranslation('staff');
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const query = useInfiniteQuery(pagedQuery(['loan-search', q], '/staff/loans', loanSearchReply, { q }));

  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <Screen
      title={t('find.title')}
      leave="back"
      pinned={
        <View className="px-4">
          <TextField
            label={t('find.label')}
            hint={t('find.hint')}
            value={typed}
            onChange={setTyped}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
          />
        </View>
      }
    >
      <PagedList
        query={query}
        renderItem={(loan) => (
          <Card flush>
            <ListRow
              title={loan.borrower_name}
              detail={t('find.found', {
                loan: loan.loan_number,
                status: loanStatusName(loan.status),
                customer: loan.borrower_customer_id,
              })}
              onPress={() => router.navigate(`/queue/loan/${loan.id}`)}
            />
          </Card>
        )}
        empty={<EmptyState icon={Search} title={t('find.emptyTitle')} message={t('find.emptyMessage')} />}
      />
    </Screen>
  );
}
