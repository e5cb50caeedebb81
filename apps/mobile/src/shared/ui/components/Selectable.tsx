import type { KeyboardEvent, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';

interface SelectableProps extends Omit<PressableProps, 'role' | 'onPress'> {
  role: 'checkbox' | 'radio' | 'switch' | 'tab';
  selected: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

/** A pressable with an on/off state. react-native-web gives the space bar to buttons only, so this adds it. */
export function Selectable({ selected, onPress, ...rest }: SelectableProps) {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  const spaceBar: object = Platform.OS === 'web' ? { onKeyDown } : {};
  const state = rest.role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return <Pressable onPress={() => onPress()} {...state} {...spaceBar} {...rest} />;
}
