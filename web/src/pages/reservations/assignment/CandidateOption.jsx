import { Group, Radio, Text } from '@mantine/core';
import { describeWarning } from '@redlane/common/format/assignment';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Sparkles, TriangleAlert } from 'lucide-react';
import classes from './CandidateLists.module.css';

/** An available vehicle or driver, as a radio button of the group `name`. `suggestion` is the text of its tag. */
export function CandidateOption({ name, candidate, suggestion, isAssigned, isSelected, onSelect, children }) {
  const locale = useLocale();
  const tag = joinDetails(isAssigned && locale.t('assignmentSheet.current'), suggestion);

  return (
    <label className={classes.option} data-selected={isSelected || undefined}>
      {tag && (
        <span className={classes.tag} data-suggested={suggestion || undefined}>
          {suggestion && <Sparkles size={14} aria-hidden />}
          {tag}
        </span>
      )}
      <Group gap="md" px="md" py={10} wrap="nowrap">
        <Radio name={name} value={candidate.id} checked={isSelected} onChange={() => onSelect(candidate)} />
        {children}
      </Group>
      {candidate.warnings.map((warning) => (
        <span key={warning} className={classes.warning}>
          <TriangleAlert size={14} aria-hidden />
          {describeWarning(locale, candidate, warning)}
        </span>
      ))}
    </label>
  );
}

export function UnavailableRow({ leading, name, reason }) {
  return (
    <div className={classes.unavailableRow}>
      {leading}
      <Text flex={1} truncate c="var(--color-text-secondary)">
        {name}
      </Text>
      <Text size="xs" c="dimmed" ta="right" maw="50%">
        {reason}
      </Text>
    </div>
  );
}
