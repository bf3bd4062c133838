import type { ReactNode } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** What went wrong, shown beside the control that it concerns. */
export function Problem({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" colour="danger">
      {message}
    </Text>
  );
}
