import type { ReactNode } from 'react';

import { Card } from '@/shared/ui/components/Card';
import { Heading } from '@/shared/ui/components/Heading';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card role="region" aria-label={title} className="gap-3">
      <Heading>{title}</Heading>
      {children}
    </Card>
  );
}
