import type { EmailMessage } from '@putlog/server/adapters/mailer';
import { type ReactElement, useRef, useState } from 'react';
import { FRAME_NAME } from '../frame/frameControls';
import { Card } from './Card';
import type { ConsoleState } from './consoleApi';

export function EmailsCard({ emails }: Pick<ConsoleState, 'emails'>): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [selectedEmail, setSelectedEmail] = useState<EmailMessage | null>(null);

  function retargetLinks(emailDocument: Document | null): void {
    for (const link of emailDocument?.links ?? []) {
      link.target = FRAME_NAME;
      link.host = window.location.host;
      link.addEventListener('click', () => dialogRef.current?.close());
    }
  }

  return (
    <Card title="Sent emails" caption="Links open on the phone">
      {emails.length === 0 && (
        <p className="empty-state">
          None since the server started. Invite someone, or move the clock and run the hourly job.
        </p>
      )}
      <ul className="email-list">
        {emails.map((email) => (
          <li key={email.index}>
            <button
              onClick={() => {
                setSelectedEmail(email);
                dialogRef.current?.showModal();
              }}
            >
              <strong>{email.subject}</strong>
              <small>{email.to}</small>
            </button>
          </li>
        ))}
      </ul>
      <dialog ref={dialogRef} aria-label="Email">
        <form method="dialog">
          <div>
            <h2>{selectedEmail?.subject}</h2>
            <small>To {selectedEmail?.to}</small>
          </div>
          <button className="button">Close</button>
        </form>
        <iframe
          key={selectedEmail?.html}
          title="Email content"
          srcDoc={selectedEmail?.html}
          onLoad={(event) => retargetLinks(event.currentTarget.contentDocument)}
        />
      </dialog>
    </Card>
  );
}
