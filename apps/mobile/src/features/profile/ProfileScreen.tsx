import { customerReply } from '@edloan/domain/contract';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/shared/lib/api';
import { useAbout } from '@/shared/lib/queries';
import { useOnline, useSession } from '@/shared/lib/session';
import { updateCustomer } from '@/shared/lib/session/state';
import { Button } from '@/shared/ui/components/Button';
import { Card } from '@/shared/ui/components/Card';
import { FactRow } from '@/shared/ui/components/FactRow';
import { Heading } from '@/shared/ui/components/Heading';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';
import { SignOutDialog } from '@/shared/ui/connected/SignOutDialog';

import { Devices } from './Devices';

async function refreshCustomer() {
  const customer = await api.get('/me', customerReply);
  updateCustomer(customer);
  return customer;
}

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const { customer } = useSession();
  const about = useAbout().data;
  const [asking, setAsking] = useState(false);
  const online = useOnline();
  // An import may change her name, so it is asked for each time that the tab is shown.
  useQuery({ queryKey: ['me'], queryFn: refreshCustomer, enabled: useIsFocused() && online, staleTime: 0 });
  if (!customer) return null;

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <SectionLabel>{t('details')}</SectionLabel>
        <Card className="gap-3">
          <Heading level={3}>{customer.name}</Heading>
          <FactRow label={t('customerId')} value={customer.customer_id} />
          {customer.mobile && <FactRow label={t('mobile')} value={customer.mobile ?? t('notRegistered')} />}
          <FactRow label={t('email')} value={customer.email ?? t('notRegistered')} />
        </Card>

        <SectionLabel>{t('devices.title')}</SectionLabel>
        <Devices />

        {about && (
          <>
            <SectionLabel>{t('support.title')}</SectionLabel>
            <Card className="gap-2">
              <Heading level={3}>{about.lender_name}</Heading>
              <Text selectable dataDetectorType="all">
                {about.support_contact ?? t('support.noContact')}
              </Text>
              <Text variant="small" tone="muted">
                {t('support.hint')}
              </Text>
            </Card>
          </>
        )}

        <Button variant="danger" icon={LogOut} label={t('signOut')} onPress={() => setAsking(true)} />
      </ScrollBody>
      <SignOutDialog visible={asking} onCancel={() => setAsking(false)} />
    </Screen>
  );
}
