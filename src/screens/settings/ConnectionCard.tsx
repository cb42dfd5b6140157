import React from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import { useLive } from '../../hooks/useLive';
import { useOpen } from '../../hooks/useOpen';
import { useConnectionQuery } from '../../store/connectionApi';
import {
  useIndexerStateQuery,
  useManagerStateQuery,
} from '../../store/endpointStateApi';
import { ENDPOINTS } from '../../utils/connection';
import EndpointSummary from './EndpointSummary';

const ConnectionCard: React.FC = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const { data: connection } = useConnectionQuery();
  const states = {
    manager: useLive(useManagerStateQuery()),
    indexer: useLive(useIndexerStateQuery()),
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
