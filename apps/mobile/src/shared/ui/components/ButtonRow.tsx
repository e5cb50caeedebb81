import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side, the main one last; they stack when their labels no longer fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <View className="max-w-full grow">{button}</View>)}
    </View>
  );
}
