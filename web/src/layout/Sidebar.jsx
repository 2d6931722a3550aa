import { ActionIcon } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDashboard } from '@redlane/common/queries/dashboard';
import { LogOut } from 'lucide-react';
import { NavLink } from 'react-router';
import logoUrl from '../../../assets/logo-inverse.svg';
import { useAccount } from '../hooks/useAccount';
import { useRuntime } from '../hooks/useRuntime';
import { listAllowedSections } from '../sections';
import classes from './Sidebar.module.css';

const LABELLED_GROUPS = ['dispatch', 'records', 'organization'];

function SectionLink({ section: { name, path, icon: Icon }, count }) {
  const { t } = useLocale();
  const label = t(`sections.${name}`);

  return (
    <NavLink to={path} end={path === '/'} title={label} className={classes.link}>
      <Icon size={18} aria-hidden />
      <span className={classes.label}>{label}</span>
      {count > 0 && (
        <span className={classes.count} title={t('console.toAssignToday', { count })} aria-hidden>
          {count}
        </span>
      )}
    </NavLink>
  );
}

export function Sidebar() {
  const { t } = useLocale();
  const account = useAccount();
  const { session } = useRuntime();
  const canAssign = account.hasPrivilege('reservations.assign');
  const { data: dashboard } = useDashboard({ enabled: canAssign });
  const countsBySection = { reservations: canAssign ? dashboard?.todayCounts.requested : 0 };
  const sectionsByGroup = Object.groupBy(listAllowedSections(account), ({ group = 'top' }) => group);

  function renderLinks(group) {
    return sectionsByGroup[group]?.map((section) => (
      <SectionLink key={section.name} section={section} count={countsBySection[section.name]} />
    ));
  }

  return (
    <nav aria-label={t('console.navigation')} className={classes.sidebar}>
      <div className={classes.brand}>
        <img src={logoUrl} alt="" width={32} height={32} />
        <span className={classes.label}>{t('appName')}</span>
      </div>
      {renderLinks('top')}
      {LABELLED_GROUPS.filter((group) => sectionsByGroup[group]).map((group) => (
        <div key={group} className={classes.group}>
          {!account.user.clientId && <div className={classes.groupLabel}>{t(`sectionGroups.${group}`)}</div>}
          {renderLinks(group)}
        </div>
      ))}
      <div className={classes.footer}>
        {renderLinks('footer')}
        <div className={classes.organization}>
          <div className={classes.label}>
            <strong>{account.organization.name}</strong>
            <div>{account.user.clientName ?? account.user.profileName}</div>
          </div>
          <ActionIcon
            variant="transparent"
            c="inherit"
            aria-label={t('console.signOut')}
            onClick={session.signOut}
          >
            <LogOut size={18} />
          </ActionIcon>
        </div>
      </div>
    </nav>
  );
}
