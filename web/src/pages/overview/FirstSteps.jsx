import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservations } from '@redlane/common/queries/reservations';
import { usePeople } from '@redlane/common/queries/users';
import { CalendarPlus, CarFront, Check, ChevronRight, UserPlus } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/useAccount';
import classes from './OverviewPage.module.css';
import { PanelRow } from './PanelParts';

const STEPS = [
  { name: 'vehicle', icon: CarFront, privilege: 'fleet.manage', to: '/fleet' },
  { name: 'driver', icon: UserPlus, privilege: 'users.manage', to: '/users' },
  { name: 'trip', icon: CalendarPlus, privilege: 'reservations.create', to: '/reservations' },
];

function StepRow({ step: { name, icon, to }, isDone }) {
  const { t } = useLocale();
  const title = t(`home.firstSteps.${name}`);
  if (isDone) {
    return (
      <PanelRow
        leading={<IconTile icon={Check} tone="success" />}
        title={title}
        detail={t('home.firstSteps.done')}
      />
    );
  }

  return (
    <PanelRow
      to={to}
      leading={<IconTile icon={icon} />}
      title={title}
      detail={t(`home.firstSteps.${name}Detail`)}
    >
      <ChevronRight size={16} aria-hidden />
    </PanelRow>
  );
}

/** What a new organization needs before its first trip. It lists the steps that the user may take, until all are done. */
export function FirstSteps({ vehicleCount }) {
  const { t } = useLocale();
  const { hasPrivilege } = useAccount();
  const drivers = usePeople({ isDriver: true, limit: 1 }).data;
  const reservations = useReservations({ order: 'desc', limit: 1 }).data;
  if (!drivers || !reservations) return null;

  const countsByStep = { vehicle: vehicleCount, driver: drivers.length, trip: reservations.length };
  const steps = STEPS.filter(({ privilege }) => hasPrivilege(privilege));
  const doneCount = steps.filter(({ name }) => countsByStep[name] > 0).length;
  if (doneCount === steps.length) return null;

  return (
    <Panel
      title={t('home.firstSteps.title')}
      aside={t('home.firstSteps.progress', { doneCount, stepCount: steps.length })}
    >
      <div className={classes.steps}>
        {steps.map((step) => (
          <StepRow key={step.name} step={step} isDone={countsByStep[step.name] > 0} />
        ))}
      </div>
    </Panel>
  );
}
