import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAbsences } from '@redlane/common/queries/absences';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { ListToolbar } from '../../components/ListToolbar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowCards } from '../../components/Skeleton';
import { AbsenceCard } from './AbsenceCard';

export function AbsenceListScreen({ navigation }) {
  const { t, getDate } = useLocale();
  const [showsPast, setShowsPast] = useState(false);
  const absencesQuery = useAbsences({ fromDate: showsPast ? null : getDate() });
  const navigateToNewAbsence = () => navigation.navigate('AbsenceForm');

  return (
    <Screen query={absencesQuery}>
      <ScreenHeader
        right={
          absencesQuery.data?.length !== 0 && (
            <HeaderButton
              icon={Plus}
              label={t('actions.new')}
              accessibilityLabel={t('absences.add')}
              onPress={navigateToNewAbsence}
            />
          )
        }
      />
      <ListToolbar>
        <Chip label={t('absences.upcoming')} isSelected={!showsPast} onPress={() => setShowsPast(false)} />
        <Chip label={t('filters.all')} isSelected={showsPast} onPress={() => setShowsPast(true)} />
      </ListToolbar>
      <PagedList
        query={absencesQuery}
        renderItem={({ item }) => <AbsenceCard absence={item} />}
        skeleton={<SkeletonRowCards isRound />}
        emptyState={
          <EmptyState
            scene="people"
            icon={Plus}
            title={t('absences.emptyTitle')}
            message={t('absences.emptyMessage')}
          >
            <Button icon={Plus} label={t('absences.add')} onPress={navigateToNewAbsence} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
