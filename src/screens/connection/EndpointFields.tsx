import React from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/ui/AppText';
import ToggleRow from '../../components/ui/ToggleRow';
import { addressOf, sameOrigin } from '../../rules/connection/address';
import {
  passwordProblem,
  usernameProblem,
} from '../../rules/connection/credentials';
import type { SavedEndpoint } from '../../services/workflows/connection/load';
import type { Endpoint } from '../../types/connection';
import type { Failure } from '../../types/failure';
import type { EndpointName } from '../../types/transport';
import AddressField from './AddressField';
import AdvancedFields from './AdvancedFields';
import { type Draft, keptPassword } from './draft';
import DraftField from './DraftField';
import PinRows from './PinRows';

interface EndpointFieldsProps {
  name: EndpointName;
  saved?: SavedEndpoint;
  endpoint: Endpoint;
  /** What is known to be wrong with the endpoint as it stands. */
  failure?: Failure;
  optionsLeftBehind: boolean;
  onMove(next: string): void;
  onPins(pins: string[]): void;
}

const EndpointFields: React.FC<EndpointFieldsProps> = ({
  name,
  saved,
  endpoint,
  failure,
  optionsLeftBehind,
  onMove,
  onPins,
}) => {
  const { t } = useTranslation();
  const { control } = useFormContext<Draft>();
  const url = useWatch({ control, name: `${name}.url` });
  const insecure = useController({ control, name: `${name}.insecure` }).field;
  const moved = saved && addressOf(url) && !sameOrigin(url, saved.url);

  return (
    <>
      <AddressField name={name} saved={saved} onMove={onMove} />
      <DraftField
        name={`${name}.username`}
        next={`${name}.password`}
        label={t(`connection.${name}.username`)}
        problemWith={text => usernameProblem(text, name)}
        autoComplete="username"
      />
      <DraftField
        name={`${name}.password`}
        label={t(`connection.${name}.password`)}
        placeholder={
          keptPassword(url, saved) ? t('connection.secretKept') : undefined
        }
        hint={moved ? t('connection.newServer') : undefined}
        problemWith={(text, draft) =>
          passwordProblem(text || keptPassword(draft[name].url, saved), name)
        }
        autoComplete="current-password"
        secret
      />
      <View>
        {optionsLeftBehind && !moved && (
          <AppText kind="detail" tone="muted">
            {t('connection.optionsLeftBehind')}
          </AppText>
        )}
        <PinRows
          pins={endpoint.pins}
          outdated={failure?.kind === 'certificateChanged'}
          onChange={onPins}
        />
        <ToggleRow
          label={t('connection.insecure')}
          spokenLabel={t(`connection.${name}.insecure`)}
          note={insecure.value ? t('connection.insecureNote') : undefined}
          value={insecure.value}
          onChange={insecure.onChange}
        />
        <AdvancedFields name={name} endpoint={endpoint} />
      </View>
    </>
  );
};

export default EndpointFields;
