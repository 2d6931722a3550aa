import { ActionIcon, Button, Group, Popover, SegmentedControl } from '@mantine/core';
import { addDaysToDate } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { ChevronLeft, ChevronRight, Sparkles } from 'lucide-react';
import { useState } from 'react';
import { Calendar } from '../../components/form/dateInputs';
import { Toolbar } from '../../components/Page';
import { SearchInput } from '../../components/SearchInput';
import classes from './PlannerPage.module.css';
import { VIEWS } from './timeline/timelineRows';

function DateNavigation({ date, onChange }) {
  const { t, formatDay } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(newDate) {
    onChange(newDate);
    setIsOpen(false);
  }

  function renderStepButton(Icon, labelKey, dayCount) {
    return (
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t(labelKey)}
        onClick={() => onChange(addDaysToDate(date, dayCount))}
      >
        <Icon size={16} />
      </ActionIcon>
    );
  }

  return (
    <div className={classes.dateNavigation}>
      {renderStepButton(ChevronLeft, 'planner.previousDay', -1)}
      <Popover opened={isOpen} onChange={setIsOpen} position="bottom-start" shadow="md" trapFocus returnFocus>
        <Popover.Target>
          <Button variant="default" px="sm" miw={112} onClick={() => setIsOpen(!isOpen)}>
            {formatDay(date)}
          </Button>
        </Popover.Target>
        <Popover.Dropdown p="sm">
          <Calendar value={date} onChange={selectDate} />
        </Popover.Dropdown>
      </Popover>
      {renderStepButton(ChevronRight, 'planner.nextDay', 1)}
    </div>
  );
}

export function PlannerToolbar({ date, view, searchText, onChange, isOptimizing, onOptimize }) {
  const { t, getDate } = useLocale();
  const optimizeButton = date >= getDate() && (
    <Button
      color="var(--color-slate)"
      px="md"
      leftSection={<Sparkles size={16} />}
      loading={isOptimizing}
      onClick={onOptimize}
    >
      {t('dayPlan.start')}
    </Button>
  );

  return (
    <Toolbar actions={optimizeButton}>
      <Group gap="sm" wrap="nowrap">
        <DateNavigation date={date} onChange={(newDate) => onChange({ date: newDate })} />
        <Button variant="default" px="md" onClick={() => onChange({ date: null })}>
          {t('time.today')}
        </Button>
      </Group>
      <SegmentedControl
        aria-label={t('planner.view')}
        className={classes.viewControl}
        data={Object.keys(VIEWS).map((value) => ({ value, label: t(`planner.views.${value}`) }))}
        value={view}
        onChange={(newView) => onChange({ view: newView })}
      />
      <SearchInput placeholder={t('planner.search')} value={searchText} onChange={(q) => onChange({ q })} />
    </Toolbar>
  );
}
