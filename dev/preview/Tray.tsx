import type { ReactNode } from 'react';
import { look, put } from '../standIns/desk';
import { tray } from '../standIns/tray';
import { Options, Panel } from './parts';

export function Tray({ onOpen, onPermission }: { onOpen: () => void; onPermission: () => void }): ReactNode {
  const notices = look('tray');
  const handedOver = look('handedOver');
  return (
    <>
      <Panel title="Notification tray">
        <Options
          label="Permission"
          options={{ allowed: 'Allow notifications', refused: 'Refuse them' }}
          value={look('permission') === 'refused' ? 'refused' : 'allowed'}
          onChange={(permission) => void put('permission', permission).then(onPermission)}
        />
        {notices.map(({ id, title, body }) => (
          <button key={id} className="message" onClick={() => void tray.withdraw(id).then(onOpen)}>
            <strong>{title}</strong>
            {body}
          </button>
        ))}
        {!notices.length && (
          <p>
            Empty. Turn on alerts in the app, then change the air. Quiet hours follow this computer's time
            zone.
          </p>
        )}
      </Panel>
      {handedOver && (
        <Panel title="Last handed to the system">
          <div className="message">{handedOver}</div>
        </Panel>
      )}
    </>
  );
}
