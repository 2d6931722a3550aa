import { describeConflictChange } from '@redlane/common/forms/reservationConflict';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useRef } from 'react';
import { View } from 'react-native';
import { useRevealField } from '../../components/form/FormScrollView';
import { Notice } from '../../components/Notice';

/** What another person changed while the form was open. It scrolls itself into view. */
export function ConflictNotice({ conflict: { currentReservation, changes } }) {
  const locale = useLocale();
  const { t } = locale;
  const revealField = useRevealField();
  const containerRef = useRef(null);
  const isEditable = currentReservation.allowedActions.includes('edit');
  const lines = [
    ...changes.map((change) => describeConflictChange(locale, currentReservation, change)),
    t(isEditable ? 'reservationConflict.review' : 'errors.invalid_transition'),
  ];

  return (
    <View ref={containerRef} collapsable={false} onLayout={() => revealField(containerRef.current)}>
      <Notice title={t('reservationConflict.title')} message={lines.join('\n')} />
    </View>
  );
}
