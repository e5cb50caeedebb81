import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons pinned under the scrolling content. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, actions, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} place="flex-end">
      <View
        className="w-full max-w-column shrink rounded-t-panel bg-white"
        style={{ paddingBottom: insets.bottom }}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
          <Heading variant="figure" className="flex-1">
            {title}
          </Heading>
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
          {children}
        </ScrollView>
        {actions ? <View className="gap-2 px-4 pb-4">{actions}</View> : null}
      </View>
    </Overlay>
  );
}
