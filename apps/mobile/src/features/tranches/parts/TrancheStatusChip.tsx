import type { TrancheStatus } from '@edloan/domain';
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

import { statusName } from '../display';

export const statusLooks: Record<TrancheStatus, { tone: StateTone; icon: Glyph }> = {
  draft: { tone: 'neutral', icon: Pencil },
  submitted: { tone: 'info', icon: Send },
  under_review: { tone: 'info', icon: Hourglass },
  returned: { tone: 'warning', icon: Undo2 },
  approved: { tone: 'success', icon: CircleCheck },
  disbursed: { tone: 'success', icon: Banknote },
  rejected: { tone: 'error', icon: CircleX },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function TrancheStatusChip({ status }: { status: TrancheStatus }) {
  return <Chip label={statusName(status)} {...statusLooks[status]} />;
}
