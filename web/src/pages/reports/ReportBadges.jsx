import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Check, Clock, StickyNote, TriangleAlert, Wrench } from 'lucide-react';
import { Badge, IconTile } from '../../components/Badge';

const TYPE_ICONS = { intervention: Wrench, incident: TriangleAlert, note: StickyNote };

export function ReportTypeTile({ type }) {
  return <IconTile icon={TYPE_ICONS[type]} tone={type === 'incident' ? 'warning' : 'neutral'} />;
}

export function ApprovalBadge({ report: { approval, syncState } }) {
  const { t } = useLocale();

  if (approval) {
    return (
      <Badge tone="success" icon={Check}>
        {t('report.approved')}
      </Badge>
    );
  }
  if (syncState === 'pending') {
    return (
      <Badge tone="warning" icon={Clock}>
        {t('status.pending')}
      </Badge>
    );
  }
  return <Badge tone="info">{t('reportList.filters.notApproved')}</Badge>;
}
