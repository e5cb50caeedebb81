import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Heading } from './Heading';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While the confirmed action runs, the dialog stays open. */
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { visible, title, message, confirmLabel, cancelLabel, destructive, busy, error } = props;
  const { t } = useTranslation();
  const cancel = () => {
    if (!busy) props.onCancel();
  };

  return (
    <Overlay visible={visible} label={title} onClose={cancel} place="center">
      <View
        className="mb-4 w-11/12 max-w-[400px] shrink rounded-panel bg-white"
        onAccessibilityEscape={cancel}
      >
        <ScrollView contentContainerClassName="gap-3 p-5">
          <Heading variant="figure">{title}</Heading>
          <Text tone="muted">{message}</Text>
          {error ? <Notice tone="error" message={error} /> : null}
          {/* Reversed, so that the harmless choice is drawn last but takes the focus first. */}
          <View className="mt-2 flex-col-reverse gap-2">
            <Button variant="quiet" label={cancelLabel ?? t('cancel')} disabled={busy} onPress={cancel} />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              onPress={props.onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
