import { View } from 'react-native';

import { Fact, type NotedFactProps } from './Fact';

export function FactTile(fact: NotedFactProps) {
  return (
    <View className="grow rounded-field bg-tint p-3">
      <Fact {...fact} />
    </View>
  );
}
