import { Platform } from 'react-native';

/**
 * A spoken summary in place of the visible text, on phones only. On the web a name must contain the visible
 * text (WCAG 2.5.3) and plain text may have none, so a browser reads the content itself.
 */
export const phoneLabel = (summary: string | undefined) => (Platform.OS === 'web' ? undefined : summary);
