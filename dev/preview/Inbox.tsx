import type { ReactNode } from 'react';
import type { Mail } from '../../server/auth/mailer';
import { Options, Panel } from './parts';

interface InboxProps {
  mail: Mail[];
  down: boolean;
  onDown: (down: boolean) => void;
}

export function Inbox({ mail, down, onDown }: InboxProps): ReactNode {
  return (
    <Panel title="Inbox">
      <Options
        label="Mail server"
        options={{ up: 'Mail server up', down: 'Down' }}
        value={down ? 'down' : 'up'}
        onChange={(value) => onDown(value === 'down')}
      />
      {mail.map(({ to, subject, text }, index) => (
        <details key={text} className="message" open={index === 0}>
          <summary>
            {to}: {subject}
          </summary>
          {text}
        </details>
      ))}
      {!mail.length && (
        <p>Empty. Sign in with any address under Settings, Account, and the code arrives here.</p>
      )}
    </Panel>
  );
}
