import React, { useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import Glyph from '../../components/ui/Glyph';
import Tappable from '../../components/ui/Tappable';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import {
  headerNameProblem,
  headerValueProblem,
  MAX_EXTRA_HEADERS,
} from '../../rules/connection/extraHeaders';
import { space } from '../../styles/tokens';
import type { EndpointName } from '../../types/transport';
import type { Draft } from './draft';
import DraftField from './DraftField';

/** The "Advanced" part of an endpoint: extra headers for an access proxy. */
const HeaderFields: React.FC<{ name: EndpointName }> = ({ name }) => {
  const { t } = useTranslation();
  const { control } = useFormContext<Draft>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: `${name}.headers`,
  });
  const { errors } = useFormState({ control, name: `${name}.headers` });
  const [open, setOpen] = useState(false);
  useOnBecomeTrue(!open && errors[name]?.headers !== undefined, () =>
    setOpen(true),
  );

  return (
    <>
      <Tappable
        aria-label={t(`connection.${name}.advanced`)}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        feedback="fade"
        style={styles.toggle}
      >
        <AppText style={styles.title}>{t('connection.headers.title')}</AppText>
        <Glyph name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {!open && fields.length > 0 && (
        <AppText kind="detail" tone="muted">
          {t('connection.headers.summary', { count: fields.length })}
        </AppText>
      )}
      {/* Hidden rather than unmounted, so that the fields are still checked. */}
      <View style={open ? styles.fields : styles.hidden}>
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
                  draft[name].headers
                    .slice(0, place)
                    .map(header => header.name),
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
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space(2) },
  title: { flex: 1 },
  fields: { gap: space(2) },
  hidden: { display: 'none' },
});

export default HeaderFields;
