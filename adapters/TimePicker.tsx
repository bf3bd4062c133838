import { useState, type ReactNode } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { TimePickerProps } from '../src/types/services';
import { minutesOf } from '../src/utils/time';

export function TimePicker({
  value,
  language,
  accent,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  // A new Date on a later render would spin the wheel back to the start.
  const [date] = useState(() => new Date(2024, 0, 15, 0, minutesOf(value)));
  return (
    <DateTimePickerModal
      isVisible
      mode="time"
      date={date}
      locale={`${language}_SG`}
      buttonTextColorIOS={accent}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={(picked) => onConfirm(picked.toTimeString().slice(0, 5))}
      onCancel={onCancel}
    />
  );
}
