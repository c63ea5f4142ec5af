import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useT } from '@/hooks/useT';

const BENEFITS = [
  { name: 'companions', icon: 'paw-outline', tint: 'accent' },
  { name: 'outfits', icon: 'shirt-outline', tint: 'honey' },
  { name: 'worlds', icon: 'planet-outline', tint: 'leaf' },
  { name: 'repeats', icon: 'repeat', tint: 'lilac' },
  { name: 'insights', icon: 'bar-chart-outline', tint: 'accent' },
] as const;

export type Benefit = (typeof BENEFITS)[number]['name'];

export const benefitNamed = (text: string | undefined): Benefit | undefined =>
  BENEFITS.find(({ name }) => name === text)?.name;

export function Benefits({ first }: { first?: Benefit }): ReactElement {
  const t = useT();
  const ordered = [...BENEFITS].sort((a, b) => Number(b.name === first) - Number(a.name === first));
  return (
    <Card>
      {ordered.map(({ name, icon, tint }) => (
        <Row
          key={name}
          icon={icon}
          tint={tint}
          title={t(`plus.benefits.${name}.title`)}
          subtitle={t(`plus.benefits.${name}.body`)}
        />
      ))}
    </Card>
  );
}
