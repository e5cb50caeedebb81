import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** Facts or tiles, two to a line. One too wide for its half takes the whole line, so no figure is cut. */
export function FactGrid({ children }: { children: ReactNode }) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        (fact) => fact && <View className="min-w-[49.9%] max-w-full grow p-1">{fact}</View>,
      )}
    </View>
  );
}
