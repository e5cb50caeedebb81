import { CALCULATOR_LIMITS, formatRupees } from '@edloan/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/ui/components/Card';
import { FormScreen } from '@/shared/ui/components/FormScreen';
import { RupeeField } from '@/shared/ui/components/RupeeField';
import { Text } from '@/shared/ui/components/Text';
import { TextField } from '@/shared/ui/components/TextField';
import { useRoomForText } from '@/shared/ui/components/useRoomForText';

import { QuoteCard } from './QuoteCard';
import { useQuoteForm } from './useQuoteForm';

const { principal, annualRate, months } = CALCULATOR_LIMITS;
const principalRange = { min: formatRupees(principal.min), max: formatRupees(principal.max) };

export function EmiScreen({ leave }: { leave?: 'back' }) {
  const { t } = useTranslation('calculator');
  const { quote, field } = useQuoteForm();
  // Side by side, the short fields leave the EMI in view above the keyboard. Large text stacks them.
  const half = useRoomForText(120);

  return (
    <FormScreen title={t('title')} leave={leave}>
      <QuoteCard quote={quote} />
      <Card className="gap-4">
        <RupeeField
          label={t('principal')}
          hint={t('principalHint', principalRange)}
          {...field('principal')}
        />
        <View className="flex-row flex-wrap gap-x-3 gap-y-4">
          <View style={half}>
            <TextField
              label={t('annualRate')}
              hint={t('annualRateHint', annualRate)}
              suffix="%"
              inputMode="decimal"
              {...field('annualRate')}
            />
          </View>
          <View style={half}>
            <TextField
              label={t('months')}
              hint={t('monthsHint', months)}
              suffix={t('monthsUnit')}
              inputMode="numeric"
              {...field('months')}
            />
          </View>
        </View>
      </Card>
      <Text variant="small" tone="muted" className="px-1">
        {t('estimate')}
      </Text>
    </FormScreen>
  );
}
