import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { TriangleAlert } from 'lucide-react';
import classes from '../PlannerPage.module.css';
import blockClasses from './blocks.module.css';

export function Legend({ hasPlan }) {
  const { t } = useLocale();

  function renderSwatch(variant, label) {
    return (
      <li key={variant}>
        <span className={blockClasses.swatch} data-variant={variant} />
        {label}
      </li>
    );
  }

  return (
    <ul aria-label={t('planner.legend')} className={classes.legend}>
      {['completed', 'in_progress', 'assigned'].map((status) => renderSwatch(status, t(`status.${status}`)))}
      {hasPlan && renderSwatch('proposed', t('planner.proposed'))}
      <li>
        <span className={blockClasses.legSwatch} />
        {t('planner.travel')}
      </li>
      <li>
        <TriangleAlert size={13} color="var(--tone-danger-text)" aria-hidden />
        {t('planner.unreachable')}
      </li>
    </ul>
  );
}
