import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import type { Colours } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Colours;
}

/** Always decorative: whatever holds it carries the label. */
export function Icon({ name, size = 20, tone = 'muted' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[tone]} />;
}
