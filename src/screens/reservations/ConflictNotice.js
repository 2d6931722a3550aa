import { describeConflict } from '@redlane/common/format/reservationForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useRef } from 'react';
import { View } from 'react-native';
import { useRevealField } from '../../components/form/FormScrollView';
import { Notice } from '../../components/Notice';

/** What another person changed while the form was open. It scrolls itself into view. */
export function ConflictNotice({ conflict }) {
  const locale = useLocale();
  const { t } = locale;
  const revealField = useRevealField();
  const containerRef = useRef(null);

  return (
    <View ref={containerRef} collapsable={false} onLayout={() => revealField(containerRef.current)}>
      <Notice
        isAnnounced
        title={t('reservationConflict.title')}
        message={describeConflict(locale, conflict)}
      />
    </View>
  );
}
