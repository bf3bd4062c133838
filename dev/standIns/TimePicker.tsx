import { useState, type ReactNode } from 'react';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { TimePickerProps } from '../../src/types/services';

const FIELD = {
  font: '24px Nunito-Bold',
  padding: 12,
  borderRadius: 18,
  border: '1px solid gray',
  textAlign: 'center',
} as const;

/** The phone's picker draws nothing in a browser, so this offers the browser's own. */
export function TimePicker({ title, value, confirmLabel, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const [time, setTime] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={({ target }) => setTime(target.value)}
        style={FIELD}
      />
      <Button label={confirmLabel} disabled={!time} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}
