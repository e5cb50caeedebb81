import type { InboxAlert } from '@edloan/domain/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';

import type { Glyph } from '@/shared/ui/components/Icon';

const ICONS: Record<string, Glyph> = {
  due_reminder: CalendarClock,
  activity: ArrowLeftRight,
  tranche_status: Send,
};

/** A newer server may send a kind that this app does not know. */
export const alertIcon = ({ kind }: InboxAlert): Glyph => ICONS[kind] ?? Bell;
