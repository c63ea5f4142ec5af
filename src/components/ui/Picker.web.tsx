import { useState, type ReactElement } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { TYPE } from '@/constants/type';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { PickerProps } from './Picker';

/** A year that is still being typed, such as 0002, is not a date yet. */
const DATES = { min: '2000-01-01', max: '2999-12-31' };

export function Picker({ mode, title, value, onPick, onClose }: PickerProps): ReactElement {
  const t = useT();
  const colours = useColours();
  const [picked, setPicked] = useState<string | null>(value);

  function confirm(): void {
    if (!picked) return;
    onClose();
    onPick(picked);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <input
        data-testid={`${mode}-input`}
        aria-label={title}
        type={mode}
        required
        {...(mode === 'date' && DATES)}
        defaultValue={value}
        onChange={({ target }) => setPicked(target.validity.valid ? target.value : null)}
        onKeyDown={({ key }) => key === 'Enter' && confirm()}
        style={{
          fontFamily: TYPE.strong.fontFamily,
          fontSize: TYPE.heading.fontSize,
          padding: SPACE.m,
          border: `1px solid ${colours.outline}`,
          borderRadius: RADIUS.m,
          color: colours.text,
          background: colours.ground,
        }}
      />
      <Button testID="picker-confirm" label={t('common.done')} disabled={!picked} onPress={confirm} />
    </Dialog>
  );
}
