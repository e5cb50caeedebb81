import { View } from 'react-native';

/** Drawn, since react-native-web's Switch would put a second control inside the row. */
export function SwitchMark({ on }: { on: boolean }) {
  return (
    <View className={`w-12 rounded-full p-0.5 ${on ? 'items-end bg-navy' : 'items-start bg-line-strong'}`}>
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  );
}
