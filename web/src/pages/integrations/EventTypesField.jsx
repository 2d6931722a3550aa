import { Checkbox, Input } from '@mantine/core';
import { WEBHOOK_EVENT_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useInputProps } from '../../components/form/fields';
import classes from './integrations.module.css';
import { formatEventType, groupEventTypes } from './webhookFormat';

const EVENT_TYPE_GROUPS = groupEventTypes(WEBHOOK_EVENT_TYPE_VALUES);

function EventTypeGroup({ ref, recordType, eventTypes, selectedTypes, onToggle }) {
  const { t } = useLocale();
  const title = t(`activity.recordTypes.${recordType}`);
  const selectedCount = eventTypes.filter((type) => selectedTypes.includes(type)).length;
  const isAllSelected = selectedCount === eventTypes.length;

  return (
    <div role="group" aria-label={title} className={classes.eventGroup}>
      <Checkbox
        ref={ref}
        color="green"
        label={title}
        checked={isAllSelected}
        indeterminate={selectedCount > 0 && !isAllSelected}
        onChange={() => onToggle(eventTypes, !isAllSelected)}
      />
      {eventTypes.map((type) => (
        <Checkbox
          key={type}
          color="green"
          label={formatEventType(t, type)}
          description={type}
          styles={{ description: { marginTop: 0 } }}
          checked={selectedTypes.includes(type)}
          onChange={({ target }) => onToggle([type], target.checked)}
        />
      ))}
    </div>
  );
}

/** Every event type as a checkbox, grouped by record. */
export function EventTypesField() {
  const { t } = useLocale();
  const { ref, value, onChange, label, error } = useInputProps('eventTypes', { label: t('webhooks.events') });

  // The server's order, so that checking a type and clearing it again leaves the form unchanged.
  function toggleTypes(types, isSelected) {
    onChange(
      WEBHOOK_EVENT_TYPE_VALUES.filter((type) => (types.includes(type) ? isSelected : value.includes(type))),
    );
  }

  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      error={error}
      inputWrapperOrder={['label', 'error', 'input']}
    >
      <div className={classes.eventGroups}>
        {EVENT_TYPE_GROUPS.map(([recordType, eventTypes], index) => (
          <EventTypeGroup
            key={recordType}
            ref={index === 0 ? ref : undefined}
            recordType={recordType}
            eventTypes={eventTypes}
            selectedTypes={value}
            onToggle={toggleTypes}
          />
        ))}
      </div>
    </Input.Wrapper>
  );
}
