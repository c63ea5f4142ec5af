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

export function Benefits(): ReactElement {
  const t = useT();
  return (
    <Card>
      {BENEFITS.map(({ name, icon, tint }) => (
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
