import React from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import {
  headerNameProblem,
  headerValueProblem,
  MAX_EXTRA_HEADERS,
} from '../../rules/connection/extraHeaders';
import type { EndpointName } from '../../types/transport';
import type { Draft } from './draft';
import DraftField from './DraftField';

/** Extra headers for an access proxy. */
const HeaderFields: React.FC<{ name: EndpointName }> = ({ name }) => {
  const { t } = useTranslation();
  const { control } = useFormContext<Draft>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: `${name}.headers`,
  });
  return (
    <>
      <AppText kind="detail" tone="muted">
        {t('connection.headers.about')}
      </AppText>
      {fields.map(({ id, kept = '' }, place) => (
        <React.Fragment key={id}>
          <DraftField
            name={`${name}.headers.${place}.name`}
            next={`${name}.headers.${place}.value`}
            label={t(`connection.${name}.headerName`, { number: place + 1 })}
            problemWith={(text, draft) =>
              headerNameProblem(
                text,
                draft[name].headers.slice(0, place).map(header => header.name),
              )
            }
            keyboardType="ascii-capable"
          />
          <DraftField
            name={`${name}.headers.${place}.value`}
            label={t(`connection.${name}.headerValue`, { number: place + 1 })}
            placeholder={kept && t('connection.secretKept')}
            problemWith={text => headerValueProblem(text.trim() || kept)}
            secret
          />
          <ButtonRow align="flex-end">
            <Button
              look="bare"
              tone="danger"
              label={t('connection.headers.remove', { number: place + 1 })}
              onPress={() => remove(place)}
            />
          </ButtonRow>
        </React.Fragment>
      ))}
      {fields.length < MAX_EXTRA_HEADERS && (
        <ButtonRow>
          <Button
            glyph="plus"
            label={t('connection.headers.add')}
            onPress={() => append({ name: '', value: '' })}
          />
        </ButtonRow>
      )}
    </>
  );
};

export default HeaderFields;
