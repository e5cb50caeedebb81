import { PRODUCTS } from '@edloan/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/ui/components/Button';
import { ButtonRow } from '@/shared/ui/components/ButtonRow';
import { Heading } from '@/shared/ui/components/Heading';
import { RowGroup } from '@/shared/ui/components/RowGroup';
import { Screen } from '@/shared/ui/components/Screen';
import { ScrollBody } from '@/shared/ui/components/ScrollBody';
import { SectionLabel } from '@/shared/ui/components/SectionLabel';
import { Text } from '@/shared/ui/components/Text';

import { ProductRow } from './ProductRow';
import { WorkedExample } from './WorkedExample';

export function WelcomeScreen() {
  const { t } = useTranslation(['welcome', 'common']);
  const actions = (
    <ButtonRow>
      <Button variant="secondary" label={t('calculator')} onPress={() => router.navigate('/emi')} />
      <Button label={t('signIn')} onPress={() => router.navigate('/sign-in')} />
    </ButtonRow>
  );

  return (
    <Screen actions={actions}>
      <ScrollBody>
        <View className="gap-2 pb-1 pt-6">
          <Text variant="caps" tone="teal-text">
            {t('common:appName')}
          </Text>
          <Heading level={1} variant="display">
            {t('headline')}
          </Heading>
          <Text tone="muted">{t('intro')}</Text>
        </View>
        <SectionLabel>{t('productsTitle')}</SectionLabel>
        <RowGroup>
          {PRODUCTS.map((product) => (
            <ProductRow key={product} product={product} />
          ))}
        </RowGroup>
        <Text variant="small" tone="muted" className="-mt-2 px-1">
          {t('ratesNote')}
        </Text>
        <SectionLabel>{t('example.title')}</SectionLabel>
        <WorkedExample />
      </ScrollBody>
    </Screen>
  );
}
