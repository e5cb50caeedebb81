import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Chip } from '@/shared/ui/components/Chip';
import type { Glyph } from '@/shared/ui/components/Icon';
import type { StateTone } from '@/shared/ui/theme';

import { type ShownStatus, statusName } from '../display';

const LOOKS: Record<ShownStatus, { tone: StateTone; icon: Glyph }> = {
  draft: { tone: 'neutral', icon: Pencil },
  submitted: { tone: 'info', icon: Send },
  under_review: { tone: 'info', icon: Hourglass },
  returned: { tone: 'warning', icon: Undo2 },
  approved: { tone: 'success', icon: CircleCheck },
  disbursed: { tone: 'success', icon: Banknote },
  rejected: { tone: 'error', icon: CircleX },
  cancelled: { tone: 'neutral', icon: Ban },
  payout_cancelled: { tone: 'warning', icon: Ban },
};

/** A newer server may send a status that this app does not know. */
export const statusLook = (status: ShownStatus) => LOOKS[status] ?? { tone: 'neutral', icon: Hourglass };

export function TrancheStatusChip({ status }: { status: ShownStatus }) {
  return <Chip label={statusName(status)} {...statusLook(status)} />;
}
