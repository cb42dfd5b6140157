import React from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import NoSavedViews from '../../components/views/NoSavedViews';
import { useSavedViewsQuery } from '../../store/savedViewsApi';
import SavedViewsRow from './SavedViewsRow';

const SavedViewsCard: React.FC = () => {
  const { t } = useTranslation();
  const { data: views = [] } = useSavedViewsQuery();

  return (
    <Card title={t('views.title')}>
      {views.length === 0 && <NoSavedViews advice={t('views.noneAnywhere')} />}
      {views.map((view, place) => (
        <React.Fragment key={view.id}>
          {place > 0 && <Divider />}
          <SavedViewsRow view={view} />
        </React.Fragment>
      ))}
    </Card>
  );
};

export default SavedViewsCard;
