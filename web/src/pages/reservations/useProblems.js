import { describeProblems } from '@redlane/common/format/reservations';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAccount } from '../../hooks/useAccount';

/** Returns describeProblems for this user. A client's user is not told why the fleet had nothing free. */
export function useProblems() {
  const locale = useLocale();
  const now = useNow();
  const { user } = useAccount();

  return function listProblems(reservation) {
    if (user.clientId && reservation.status === 'requested') return [];
    return describeProblems(locale, reservation, now);
  };
}
