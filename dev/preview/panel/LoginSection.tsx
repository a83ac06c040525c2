import { useQuery } from '@tanstack/react-query';

import { TOKEN_KEY } from '../deviceState';
import { ActionSection } from './ActionSection';
import { callServer } from './devApi';

interface StaffLogin {
  url: string;
  email: string;
  password: string;
}

/** relaunchPhone must stop the app, call changeStorage, and start the app again. */
export function LoginSection({
  relaunchPhone,
}: {
  relaunchPhone(changeStorage: () => void): void;
}) {
  const staffLogin = useQuery({
    queryKey: ['staffLogin'],
    queryFn: () => callServer<StaffLogin>('/dev/staff-login'),
  }).data;

  async function switchAccount(phone?: string) {
    const session =
      phone &&
      (await callServer<{ token: string }>('/dev/sessions', { phone }));
    relaunchPhone(() => {
      Object.keys(localStorage)
        .filter(key => key.startsWith('account:') || key === TOKEN_KEY)
        .forEach(key => localStorage.removeItem(key));
      if (session) {
        localStorage.setItem(TOKEN_KEY, session.token);
      }
    });
  }

  return (
    <ActionSection
      title="Test logins"
      actions={{
        'Seeker in Andheri': () => switchAccount('9000000001'),
        Recruiter: () => switchAccount('9000000002'),
        'Unverified recruiter': () => switchAccount('9000000003'),
        'New user': () => switchAccount(),
      }}
    >
      {staffLogin && (
        <p>
          <a href={staffLogin.url} target="_blank" rel="noreferrer">
            Back office
          </a>{' '}
          <small>
            {staffLogin.email} / {staffLogin.password}
          </small>
        </p>
      )}
    </ActionSection>
  );
}
