import { capitalizeText } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { SectionHeader } from './SectionHeader';

export function DayHeader({ date, aside }) {
  const { formatDay, formatRelativeDay } = useLocale();
  const title = formatRelativeDay(date);
  const day = formatDay(date);
  return <SectionHeader title={capitalizeText(title)} detail={title === day ? null : day} aside={aside} />;
}
