import { Text } from '@mantine/core';
import { formatReservationNumber, joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { getDraftWindow } from './moveDraft';

/** Says what a drop would do now. Without a draft it shows `hint`. */
export function MoveStatus({ draft, rows, hint }) {
  const { t, formatTimeRange } = useLocale();

  function describeDraft() {
    if (draft.rowId === undefined) return t('planner.dropToCancel');
    const row = rows.find(({ id }) => id === draft.rowId);
    const { startAt, endAt } = getDraftWindow(draft);
    return joinDetails(
      `${formatReservationNumber(draft.trip)} → ${row?.title ?? t('planner.unassigned')}`,
      formatTimeRange(startAt, endAt),
      row?.unavailableReason && t(`planner.bands.${row.unavailableReason}`),
    );
  }

  return (
    <Text c="dimmed" truncate ml="auto">
      <Text span role="status" fw={600} c="var(--color-text)" mr="md">
        {draft && describeDraft()}
      </Text>
      {draft ? draft.isKeyboard && t('planner.keyboardHint') : hint}
    </Text>
  );
}
