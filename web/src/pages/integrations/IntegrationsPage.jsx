import { Button, Group, Tabs } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { BookOpen, KeyRound, Plus, Webhook } from 'lucide-react';
import { useState } from 'react';
import { useParams } from 'react-router';
import { Page } from '../../components/Page';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { ApiKeyCreation } from './ApiKeyCreation';
import { ApiKeyTable } from './ApiKeyTable';
import classes from './integrations.module.css';
import { WebhookCreation } from './WebhookFormModal';
import { WebhookPage } from './WebhookPage';
import { WebhookTable } from './WebhookTable';

const TABS = {
  apiKeys: { icon: KeyRound, Table: ApiKeyTable, Creation: ApiKeyCreation },
  webhooks: { icon: Webhook, Table: WebhookTable, Creation: WebhookCreation },
};

function ApiReferenceLink() {
  const { t } = useLocale();

  return (
    <Button
      component="a"
      href="/api/docs"
      target="_blank"
      variant="default"
      leftSection={<BookOpen size={16} />}
    >
      {t('integrations.apiReference')}
    </Button>
  );
}

function IntegrationLists() {
  const { t } = useLocale();
  const { filters, setFilters } = useUrlFilters({ tab: 'apiKeys' });
  const tabName = filters.tab === 'webhooks' ? 'webhooks' : 'apiKeys';
  const { Table, Creation } = TABS[tabName];
  const [isAdding, setIsAdding] = useState(false);

  const addButton = (
    <Button variant="default" leftSection={<Plus size={16} />} onClick={() => setIsAdding(true)}>
      {t(`${tabName}.add`)}
    </Button>
  );

  return (
    <Page>
      <Tabs className={classes.tabs} value={tabName} onChange={(tab) => setFilters({ tab })}>
        <div className={classes.tabBar}>
          <Tabs.List>
            {Object.entries(TABS).map(([name, { icon: Icon }]) => (
              <Tabs.Tab key={name} value={name} className={classes.tab} leftSection={<Icon size={16} />}>
                {t(`${name}.title`)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          <Group gap="sm">
            <ApiReferenceLink />
            {addButton}
          </Group>
        </div>
        <Tabs.Panel value={tabName} className={classes.tabPanel}>
          <Table addButton={addButton} />
        </Tabs.Panel>
      </Tabs>
      {isAdding && <Creation onClose={() => setIsAdding(false)} />}
    </Page>
  );
}

export function IntegrationsPage() {
  const { recordId } = useParams();
  return recordId ? <WebhookPage key={recordId} webhookId={recordId} /> : <IntegrationLists />;
}
