import { Title } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { CircleCheck, Mail } from 'lucide-react';
import { useNavigate } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { CountTiles } from './CountTiles';
import { ErrorList } from './ErrorList';
import { translateCount } from './importTexts';

function FollowUpNotices({ result: { affectedTripCount, invitedCount, uninvitedCount } }) {
  const locale = useLocale();
  const navigate = useNavigate();
  const renderInviteNotice = (key, count) =>
    count > 0 && (
      <Notice role="status" tone="info" icon={Mail} message={translateCount(locale, key, count)} />
    );

  return (
    <>
      {affectedTripCount > 0 && (
        <Notice
          message={translateCount(locale, 'import.affectedTrips', affectedTripCount)}
          actionLabel={locale.t('import.showAffectedTrips')}
          onAction={() => navigate('/reservations?needsAttention=true')}
        />
      )}
      {renderInviteNotice('import.invitesSent', invitedCount)}
      {renderInviteNotice('import.invitesNotSent', uninvitedCount)}
    </>
  );
}

export function DoneStep({ flow: { resource, result } }) {
  const locale = useLocale();
  const { t } = locale;
  const title = translateCount(
    locale,
    `import.${resource}.imported`,
    result.createdCount + result.updatedCount,
  );

  return (
    <>
      {result.rejectedCount === 0 ? (
        <EmptyState icon={CircleCheck} title={title} message={t('import.doneMessage')} />
      ) : (
        <Notice role="status" tone="success" icon={CircleCheck} title={title} />
      )}
      <CountTiles result={result} tense="done" />
      <FollowUpNotices result={result} />
      {result.rejectedCount > 0 && (
        <ErrorList resource={resource} result={result}>
          <Title order={3}>{t('import.rejectedTitle')}</Title>
        </ErrorList>
      )}
    </>
  );
}
