import { describeWarning } from '@redlane/common/format/assignment';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Flag from 'lucide-react-native/icons/flag';
import { WarningStrip } from './WarningStrip';

const FINISHED_EARLY_PROPS = { tone: 'info', icon: Flag };

export function CandidateWarnings({ candidate }) {
  const locale = useLocale();

  return candidate.warnings.map((warning) => (
    <WarningStrip
      key={warning}
      text={describeWarning(locale, candidate, warning)}
      {...(warning === 'finished_early' && FINISHED_EARLY_PROPS)}
    />
  ));
}
