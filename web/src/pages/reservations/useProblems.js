import { describeProblemsForUser } from '@redlane/common/format/reservations';
import { useNow } from '@redlane/common/hooks/useNow';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAccount } from '../../hooks/useAccount';

export function useProblems() {
  const locale = useLocale();
  const now = useNow();
  const { user } = useAccount();

  return function listProblems(reservation) {
    return describeProblemsForUser(locale, reservation, user, now);
  };
}
