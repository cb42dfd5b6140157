import React from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ToggleRow from '../../components/ui/ToggleRow';
import { addressOf, sameOrigin } from '../../rules/connection/address';
import {
  passwordProblem,
  usernameProblem,
} from '../../rules/connection/credentials';
import type { SavedEndpoint } from '../../services/workflows/connection/load';
import type { EndpointName } from '../../types/transport';
import AddressField from './AddressField';
import { type Draft, keptPassword } from './draft';
import DraftField from './DraftField';
import HeaderFields from './HeaderFields';
import PinRows from './PinRows';

interface EndpointFieldsProps {
  name: EndpointName;
  saved?: SavedEndpoint;
  pins: string[];
  onPins(pins: string[]): void;
}

const EndpointFields: React.FC<EndpointFieldsProps> = ({
  name,
  saved,
  pins,
  onPins,
}) => {
  const { t } = useTranslation();
  const { control } = useFormContext<Draft>();
  const url = useWatch({ control, name: `${name}.url` });
  const insecure = useController({ control, name: `${name}.insecure` }).field;
  const moved = saved && addressOf(url) && !sameOrigin(url, saved.url);

  return (
    <>
      <AddressField name={name} saved={saved} />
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
        <PinRows pins={pins} onChange={onPins} />
        <ToggleRow
          label={t('connection.insecure')}
          spokenLabel={t(`connection.${name}.insecure`)}
          note={insecure.value ? t('connection.insecureNote') : undefined}
          value={insecure.value}
          onChange={insecure.onChange}
        />
        <HeaderFields name={name} />
      </View>
    </>
  );
};

export default EndpointFields;
