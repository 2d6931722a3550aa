import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Badge } from '../../components/Badge';

const WEBHOOK_TONES = { active: 'success', failing: 'danger', paused: 'neutral' };
const DELIVERY_TONES = { pending: 'warning', succeeded: 'success', failed: 'danger' };

function getWebhookStatus({ active, isFailing }) {
  if (!active) return 'paused';
  return isFailing ? 'failing' : 'active';
}

export function WebhookBadge({ webhook }) {
  const { t } = useLocale();
  const status = getWebhookStatus(webhook);
  return <Badge tone={WEBHOOK_TONES[status]}>{t(`webhooks.statuses.${status}`)}</Badge>;
}

export function DeliveryBadge({ delivery: { status } }) {
  const { t } = useLocale();
  return <Badge tone={DELIVERY_TONES[status]}>{t(`deliveries.statuses.${status}`)}</Badge>;
}
