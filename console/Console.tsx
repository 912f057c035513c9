import { QueryClientProvider } from '@tanstack/react-query';
import { Activity, useState } from 'react';
import { createQueryClient } from './api/hooks';
import { useSession, type Session } from './api/session';
import { SignInPage } from './pages/SignInPage';
import { Shell } from './Shell';

/** When a session runs out, its page waits behind the sign-in form with all that was typed. */
function Workplace({ session }: { session: Session | null }) {
  const [client] = useState(createQueryClient);
  return (
    <QueryClientProvider client={client}>
      {(!session || session.hasEnded) && <SignInPage endedFor={session?.user.email} />}
      {session && (
        <Activity mode={session.hasEnded ? 'hidden' : 'visible'}>
          <Shell session={session} />
        </Activity>
      )}
    </QueryClientProvider>
  );
}

export function Console() {
  const session = useSession();
  // Another person, or another role, starts with nothing that was read before.
  return (
    <Workplace key={`${session?.user.email ?? ''} ${session?.user.role ?? ''}`} session={session} />
  );
}
