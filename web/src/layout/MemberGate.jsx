import { Center, Loader } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { lazy, Suspense } from 'react';
import { Navigate, useLocation } from 'react-router';
import { useStore } from 'zustand';
import { QueryErrorState } from '../components/QueryError';
import { AccountContext } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';

const AppLayout = lazy(async () => ({ default: (await import('./AppLayout')).AppLayout }));

/** Shows the console to a member of an organization, and sends anyone else to Sign-in or Organization setup. */
export function MemberGate() {
  const { t } = useLocale();
  const { session } = useRuntime();
  const { token, account, loadError, hasSignedOut } = useStore(session.store);
  const location = useLocation();

  // After a deliberate sign-out, the next user does not inherit this URL.
  if (!token) return <Navigate to="/sign-in" replace state={hasSignedOut ? null : { returnTo: location }} />;
  if (account && !account.organization) return <Navigate to="/setup" replace />;

  const placeholder = (
    <Center component="main" h="100dvh">
      {loadError ? (
        <QueryErrorState query={{ error: loadError, refetch: session.refreshAccount }} />
      ) : (
        <Loader role="progressbar" aria-label={t('states.loading')} />
      )}
    </Center>
  );
  if (!account) return placeholder;

  return (
    <AccountContext value={account}>
      <Suspense fallback={placeholder}>
        <AppLayout key={account.user.id} />
      </Suspense>
    </AccountContext>
  );
}
