import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, useContext, useEffect } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gutter } from '../theme';
import { KeyboardAvoidingView } from './keyboard';
import { SwitcherCover } from './SwitcherCover';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  place: 'center' | 'flex-end';
  children: ReactNode;
}

/** The dimmed layer under a sheet or dialog. A tap on it, Escape and Android's back button all close it. */
export function Overlay({ visible, label, onClose, place, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const screen = useContext(NavigationContext);
  // A browser's Back or a tapped reminder changes the screen beneath, which would leave this over the wrong one.
  useEffect(
    () => (visible ? screen?.addListener('blur', () => onClose()) : undefined),
    [visible, screen, onClose],
  );

  return (
    <Modal
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
      // A browser's dialog gets its role and focus only once the animation ends.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: place, alignItems: 'center', paddingTop: insets.top + gutter }}
      >
        <View
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        {children}
      </KeyboardAvoidingView>
      <SwitcherCover />
    </Modal>
  );
}
