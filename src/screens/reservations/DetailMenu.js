import { useNavigation } from '@react-navigation/native';
import { describeReservationTitle } from '@redlane/common/format/reservations';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';

/** The detail's title, and the header's menu with Edit and Book again. */
export function DetailMenu({ reservation }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const canBook = useAccount().hasPrivilege('reservations.create');
  const canEdit = reservation.allowedActions.includes('edit');
  const title = describeReservationTitle(locale, reservation);

  function navigateToForm(params) {
    setIsOpen(false);
    navigation.navigate('ReservationForm', params);
  }

  return (
    <>
      <ScreenHeader
        title={title}
        right={
          (canEdit || canBook) && (
            <IconButton
              icon={Ellipsis}
              color="onSolid"
              label={t('reservationDetail.moreActions')}
              onPress={() => setIsOpen(true)}
            />
          )
        }
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {canEdit && (
            <ListRow
              leading={<IconTile icon={Pencil} />}
              title={t('reservationActions.edit')}
              subtitle={t('reservationDetail.editHint')}
              onPress={() => navigateToForm({ reservation })}
            />
          )}
          {canBook && (
            <ListRow
              leading={<IconTile icon={CopyPlus} />}
              title={t('reservationActions.bookAgain')}
              subtitle={t('reservationDetail.bookAgainHint')}
              onPress={() => navigateToForm({ template: reservation })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
