import React from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/ui/Notice';
import { useOpen } from '../../hooks/ui/useOpen';
import { ENDPOINTS } from '../../rules/connection/endpoint';
import { useConnectionQuery } from '../../store/connectionApi';

/** Shows for as long as either "Allow insecure" is on. It cannot be dismissed. */
const InsecureBanner: React.FC = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const { data: connection } = useConnectionQuery();
  const [first, second] = ENDPOINTS.filter(
    name => connection?.[name]?.insecure,
  );

  return (
    first && (
      <Notice
        inset
        testID="insecure-banner"
        tone="caution"
        glyph="shield-alert-outline"
        title={t(`connection.banner.title.${second ? 'both' : first}`)}
        body={t('connection.banner.body')}
        onPress={open.connection}
      />
    )
  );
};

export default InsecureBanner;
