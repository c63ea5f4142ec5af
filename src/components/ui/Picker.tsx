import type { ReactElement } from 'react';
import ModalPicker from 'react-native-modal-datetime-picker';

import { wallAsUtc } from '@/domain/calendar';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';
import { useClock } from '@/store/clock';
import { useFormat } from '@/store/locale';
import type { Day, Time } from '@/types/time';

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
  const format = useFormat((current) => current);
  const today = useClock((now) => now.day);
  return (
    <ModalPicker
      isVisible
      mode={mode}
      date={new Date(mode === 'date' ? wallAsUtc(value) : wallAsUtc(today, value))}
      timeZoneName="UTC"
      locale={format.tag}
      is24Hour={format.hour12 === false}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      buttonTextColorIOS={accent}
      onCancel={onClose}
      onConfirm={(picked) => {
        onClose();
        onPick(mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
      }}
    />
  );
}
