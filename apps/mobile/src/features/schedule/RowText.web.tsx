import type { RowTextProps } from './RowText';

/** A row has seven of these, and react-native-web's Text was most of the work of drawing it. */
export function RowText({ className, width, children }: RowTextProps) {
  return (
    <span className={`whitespace-pre-wrap break-words tabular-nums ${className}`} style={{ width }}>
      {children}
    </span>
  );
}
