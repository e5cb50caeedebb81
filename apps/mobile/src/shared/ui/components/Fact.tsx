import { View } from 'react-native';

import { type FactProps, FactValue } from './FactValue';
import { Text } from './Text';

export type NotedFactProps = FactProps & { note?: string };

/** A label over its figure, read out as one. */
export function Fact({ note, ...fact }: NotedFactProps) {
  return (
    <View accessible className="max-w-full gap-0.5">
      <Text variant="small" tone="muted">
        {fact.label}
      </Text>
      <FactValue variant="lead" {...fact} />
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
