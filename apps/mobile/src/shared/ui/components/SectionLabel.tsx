import { Heading } from './Heading';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Heading variant="caps" tone="muted" className="-mb-2 mt-1 px-1">
      {children}
    </Heading>
  );
}
