import type { ReactNode } from 'react';
import type { OpenStatus } from '../utils/hours';
import { formatOpenStatus } from '../utils/hoursText';
import { useWords } from './language';
import { Text } from './Text';
import type { ColourRole } from './theme';
import type { Variant } from './typography';

const COLOURS: Record<OpenStatus['state'], ColourRole> = {
  open: 'good',
  allDay: 'good',
  closesSoon: 'caution',
  closed: 'danger',
  unknown: 'muted',
};

export function OpenLabel({ status, variant = 'tag' }: { status: OpenStatus; variant?: Variant }): ReactNode {
  const { t } = useWords();
  const text = formatOpenStatus(t, status);
  return (
    <Text variant={variant} colour={COLOURS[status.state]}>
      {status.mayDiffer ? `${text} · ${t('hours.mayDiffer')}` : text}
    </Text>
  );
}
