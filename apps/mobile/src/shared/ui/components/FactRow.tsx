import { View } from 'react-native';

import { type FactProps, FactValue } from './FactValue';
import { Text } from './Text';

/** The label left and the value right; the value drops to its own line when both do not fit. */
export function FactRow(fact: FactProps) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text tone="muted" className="max-w-full">
        {fact.label}
      </Text>
      <FactValue {...fact} />
    </View>
  );
}
