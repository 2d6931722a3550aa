import { describePosition } from '@redlane/common/format/positions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MapFallback } from './MapFallback';
import { MapPill } from './MapPill';
import { useServerNow } from '../../hooks/useServerNow';

const AGE_INTERVAL_MS = 1000;

// Both components tick on their own, so that the map around them does not render every second.
function usePositionDescription(position) {
  return describePosition(useLocale(), position, useServerNow(AGE_INTERVAL_MS));
}

/** `position` is describePosition's. */
export function PositionPill({ position, topInset }) {
  const { markerColors } = useTheme();
  const { state, text } = usePositionDescription(position);
  const dotColors = { live: markerColors.available, stale: markerColors.maintenance };
  return <MapPill text={text} dotColor={dotColors[state] ?? markerColors.retired} topInset={topInset} />;
}

export function PositionFallback({ position, padding }) {
  return <MapFallback message={usePositionDescription(position).text} padding={padding} />;
}
