import React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import {
  addressOf,
  readAddress,
  USUAL_PORT,
  withUsualPort,
} from '../../rules/connection/address';
import type { SavedEndpoint } from '../../services/workflows/connection/load';
import type { EndpointName } from '../../types/transport';
import type { Draft } from './draft';
import DraftField from './DraftField';

function addressProblem(typed: string) {
  const address = readAddress(typed);
  return typeof address === 'string' ? address : undefined;
}

interface AddressFieldProps {
  name: EndpointName;
  saved?: SavedEndpoint;
  /** Called just before the address changes. */
  onMove(next: string): void;
}

/** An endpoint's address, what it will be read as, and offers to complete it. */
const AddressField: React.FC<AddressFieldProps> = ({ name, saved, onMove }) => {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<Draft>();
  const [typed, managerTyped] = useWatch({
    control,
    name: [`${name}.url`, 'manager.url'],
  });
  const address = addressOf(typed);
  const manager = addressOf(managerTyped);

  const offer = (label: string, url: string) => (
    <ButtonRow>
      <Button
        label={label}
        onPress={() => {
          const completed = withUsualPort(url, name);
          onMove(completed);
          setValue(`${name}.url`, completed, {
            shouldValidate: true,
            shouldDirty: true,
          });
        }}
      />
    </ButtonRow>
  );

  const worthShowing = address && (address.url !== typed || !address.encrypted);

  return (
    <>
      <DraftField
        name={`${name}.url`}
        next={`${name}.username`}
        label={t(`connection.${name}.url`)}
        placeholder={t(`connection.${name}.example`)}
        hint={
          worthShowing
            ? t(
                address.encrypted
                  ? 'connection.willUse'
                  : 'connection.unencrypted',
                { url: address.url },
              )
            : undefined
        }
        problemWith={addressProblem}
        problemValues={{ port: USUAL_PORT[name] }}
        onChangeText={onMove}
        inputMode="url"
        textContentType="URL"
      />
      {address &&
        !address.portGiven &&
        typed !== saved?.url &&
        offer(t('connection.usePort', { port: USUAL_PORT[name] }), address.url)}
      {manager &&
        typed.trim() === '' &&
        offer(t('connection.useManagerHost'), manager.origin)}
    </>
  );
};

export default AddressField;
