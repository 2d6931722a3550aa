import { Button, Menu } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { canReadStatements } from '@redlane/common/queries/statements';
import { ReceiptText } from 'lucide-react';
import { useState } from 'react';
import { ExportMenu, ExportMenuItem } from '../../components/ExportMenu';
import { useAccount } from '../../hooks/useAccount';
import { StatementModal } from '../clients/StatementModal';

/** The list's export and the monthly statement, which gets a button of its own for a client's coordinator. */
export function ReservationExports({ query }) {
  const { t } = useLocale();
  const account = useAccount();
  const [isStatementOpen, setIsStatementOpen] = useState(false);
  const ownClientId = account.user.clientId;
  const hasStatements = canReadStatements(account);
  const openStatement = () => setIsStatementOpen(true);

  return (
    <>
      {hasStatements && ownClientId && (
        <Button variant="default" px="md" leftSection={<ReceiptText size={16} />} onClick={openStatement}>
          {t('statement.title')}
        </Button>
      )}
      <ExportMenu resource="reservations" filters={query}>
        {hasStatements && !ownClientId && (
          <>
            <Menu.Divider />
            <ExportMenuItem
              icon={ReceiptText}
              label={t('statement.title')}
              description={t('statement.hint')}
              onClick={openStatement}
            />
          </>
        )}
      </ExportMenu>
      {isStatementOpen && (
        <StatementModal
          initialClientId={ownClientId ?? query.clientId}
          initialMonth={query.month}
          hasClientChoice={!ownClientId}
          onClose={() => setIsStatementOpen(false)}
        />
      )}
    </>
  );
}
