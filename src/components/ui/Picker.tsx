import { type ReactElement, useRef, useState } from 'react';
import { Platform } from 'react-native';
import ModalPicker from 'react-native-modal-datetime-picker';

import { wallAsUtc } from '@/domain/time/calendar';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';
import { useClock } from '@/store/time/clock';
import { useFormat } from '@/store/ui/locale';
import type { Day, Time } from '@/types/time';

import { guardWholeScreen } from './tapGuard';

export interface PickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Day | Time;
  onPick(value: Day | Time): void;
  onClose(): void;
}

/** The system's date or time picker, open while mounted. It works in UTC, so that no zone can shift a wall-clock value. */
export function Picker({ mode, value, onPick, onClose }: PickerProps): ReactElement {
  const t = useT();
  const { accent } = useColours();
  const format = useFormat();
  const today = useClock((now) => now.day);
  const [open, setOpen] = useState(true);
  const answer = useRef<Day | Time | null>(null);

  function finish(): void {
    guardWholeScreen();
    onClose();
    if (answer.current) onPick(answer.current);
  }
  // iOS cannot dismiss two modals at once, so the picker goes before a sheet under it hears the answer.
  const leave = (): void => (Platform.OS === 'ios' ? setOpen(false) : finish());

  return (
    <ModalPicker
      isVisible={open}
      modalPropsIOS={{ onDismiss: finish, supportedOrientations: ['portrait', 'landscape'] }}
      mode={mode}
      date={new Date(mode === 'date' ? wallAsUtc(value) : wallAsUtc(today, value))}
      timeZoneName="UTC"
      locale={format.tag}
      is24Hour={format.hour12 === false}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      buttonTextColorIOS={accent}
      onCancel={leave}
      onConfirm={(picked) => {
        answer.current = mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16);
        leave();
      }}
    />
  );
}
