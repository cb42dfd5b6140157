import React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import {
  addressOf,
  readAddress,
  sameOrigin,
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

/** An endpoint's address, what it will be read as, and offers to complete it. */
const AddressField: React.FC<{ name: EndpointName; saved?: SavedEndpoint }> = ({
  name,
  saved,
}) => {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext<Draft>();
  const [typed, managerTyped] = useWatch({
    control,
    name: [`${name}.url`, 'manager.url'],
  });
  const address = addressOf(typed);
  const manager = addressOf(managerTyped);

  /** Headers and "Allow insecure" go when the address leaves the saved server, and return with it. */
  function follow(next: string) {
    if (sameOrigin(next, saved?.url) !== sameOrigin(typed, saved?.url)) {
      const { insecure, headers, aside } = getValues(name);
      const arriving = { ...aside };
      setValue(`${name}.aside`, { insecure, headers });
      setValue(`${name}.insecure`, arriving.insecure);
      setValue(`${name}.headers`, arriving.headers);
      clearErrors(`${name}.password`);
    }
  }

  const offer = (label: string, url: string) => (
    <ButtonRow>
      <Button
        label={label}
        onPress={() => {
          const completed = withUsualPort(url, name);
          follow(completed);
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
        onChangeText={follow}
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
