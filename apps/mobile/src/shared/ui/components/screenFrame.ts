import { createContext } from 'react';

export interface Refresh {
  refreshing: boolean;
  onRefresh: () => void;
}

interface ScreenFrame {
  refresh?: Refresh;
  /** Room that the body must leave for the home bar, where no action bar or tab bar does. */
  bottomInset: number;
  actionBarHeight: number;
}

/** What a Screen tells the scrolling body inside it. */
export const ScreenFrameContext = createContext<ScreenFrame>({ bottomInset: 0, actionBarHeight: 0 });
