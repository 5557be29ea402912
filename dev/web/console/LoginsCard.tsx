import type { ReactElement } from 'react';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../demo/logins';
import { Card } from './Card';

interface LoginsCardProps {
  userName: string | undefined;
  isDisabled: boolean;
  onSignIn: (email: string) => void;
}

export function LoginsCard({ userName, isDisabled, onSignIn }: LoginsCardProps): ReactElement {
  return (
    <Card title="Demo logins" caption={`Password: ${DEMO_PASSWORD}`}>
      {DEMO_LOGINS.map(({ name, email }) => (
        <div key={email} className="login-row">
          <div>
            <strong>{name}</strong>
            <small>{email}</small>
          </div>
          <button
            className="button"
            aria-label={`Sign in as ${name}`}
            disabled={isDisabled}
            onClick={() => onSignIn(email)}
          >
            Sign in
          </button>
        </div>
      ))}
      <small>
        {userName
          ? `${userName} is on the phone. Sign out in its Settings to switch.`
          : 'The phone signs in apart from your other tabs, so you can be both at once.'}
      </small>
    </Card>
  );
}
