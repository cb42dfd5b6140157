import React from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useOpen } from '../../hooks/ui/useOpen';
import { ENDPOINTS } from '../../rules/connection/endpoint';
import {
  useConnectionQuery,
  useIndexerStateQuery,
  useManagerStateQuery,
} from '../../store/connectionApi';
import EndpointSummary from './EndpointSummary';

const ConnectionCard: React.FC = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const { data: connection } = useConnectionQuery();
  const states = {
    manager: useScreenQuery(useManagerStateQuery(), 'managerStatus'),
    indexer: useScreenQuery(useIndexerStateQuery(), 'indexerStatus'),
  };

  return (
    <Card title={t('connection.card.title')}>
      {connection &&
        ENDPOINTS.map(name => (
          <EndpointSummary
            key={name}
            name={name}
            settings={connection[name]}
            state={states[name]}
          />
        ))}
      <Button label={t('connection.card.edit')} onPress={open.connection} />
    </Card>
  );
};

export default ConnectionCard;
