import { CRORE, type Product, PRODUCT_FACTS } from '@edloan/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plane from 'lucide-react-native/icons/plane';
import School from 'lucide-react-native/icons/school';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from '@/shared/ui/components/Heading';
import { IconTile } from '@/shared/ui/components/IconTile';
import { Text } from '@/shared/ui/components/Text';

const icons = { student_international: Plane, student_domestic: GraduationCap, institution: School };

export function ProductRow({ product }: { product: Product }) {
  const { t } = useTranslation('welcome');
  const { maxAmount, maxMonths, lowestRate, highestRate, sanctionDays } = PRODUCT_FACTS[product];

  return (
    <View className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icons[product]} />
        <View className="flex-1">
          <Heading level={3}>{t(`products.${product}.name`)}</Heading>
          <Text variant="label" tone="teal-text">
            {t('offer', { crore: maxAmount / CRORE, years: maxMonths / 12 })}
          </Text>
        </View>
      </View>
      <Text variant="small" tone="muted">
        {t(`products.${product}.about`)}
      </Text>
      <View>
        <Text variant="small">{t('rates', { lowest: lowestRate, highest: highestRate })}</Text>
        {sanctionDays !== null && <Text variant="small">{t('sanction', { days: sanctionDays })}</Text>}
      </View>
    </View>
  );
}
