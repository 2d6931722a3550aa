import { getNoonOfDate, parseLocalDateTime } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { Button } from '../../../src/components/Button';
import { Sheet } from '../../../src/components/Sheet';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', parseText: getNoonOfDate },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", parseText: parseLocalDateTime },
};

export function DateTimePicker({ title, mode, value, onConfirm, onCancel }) {
  const { t, timeZone, formatInstant } = useLocale();
  const { type, pattern, parseText } = INPUT_FORMATS[mode];
  const [text, setText] = useState(formatInstant(value, pattern));

  function confirmText() {
    onConfirm(parseText(text, timeZone));
  }

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} isDisabled={!text} onPress={confirmText} />}
    >
      <input
        aria-label={title}
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ margin: 16, padding: 12, fontSize: 18 }}
      />
    </Sheet>
  );
}
