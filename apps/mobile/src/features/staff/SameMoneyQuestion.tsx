import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/components/Button';
import { Sheet } from '@/shared/ui/components/Sheet';
import { Text } from '@/shared/ui/components/Text';

interface SameMoneyQuestionProps {
  /** The server's account of the entry that the loan already has. */
  message: string;
  busy: boolean;
  onAnswer: (isSame: boolean) => void;
  onClose: () => void;
}

/** Neither answer is the default, since one drops money and the other may double it. */
export function SameMoneyQuestion({ message, busy, onAnswer, onClose }: SameMoneyQuestionProps) {
  const { t } = useTranslation('staff');
  return (
    <Sheet
      visible
      title={t('post.same.title')}
      onClose={() => busy || onClose()}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('post.same.yes')}
            disabled={busy}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={t('post.same.no')}
            disabled={busy}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <Text>{message}</Text>
      <Text tone="muted">{t('post.same.help')}</Text>
    </Sheet>
  );
}
