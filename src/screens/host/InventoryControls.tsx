import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RefreshButton from '../../components/query/RefreshButton';
import AppText from '../../components/ui/AppText';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import SearchField from '../../components/ui/SearchField';
import type { QueryResult } from '../../hooks/query/queryResult';
import { useClock } from '../../hooks/query/useClock';
import { GUTTER, space } from '../../styles/tokens';
import type { Inventory, InventoryKind } from '../../types/inventory';

const KINDS: InventoryKind[] = [
  'os',
  'hardware',
  'packages',
  'ports',
  'processes',
];

export const isList = (kind: InventoryKind) =>
  kind !== 'os' && kind !== 'hardware';

interface InventoryControlsProps {
  result: QueryResult<Inventory>;
  kind: InventoryKind;
  text: string;
  onKind(kind: InventoryKind): void;
  onText(text: string): void;
}

const InventoryControls: React.FC<InventoryControlsProps> = ({
  result,
  kind,
  text,
  onKind,
  onText,
}) => {
  const { t } = useTranslation();
  const { moment } = useClock();
  const { items = [], scannedAt, changedAt } = result.data ?? {};
  const changed = changedAt
    ? t('host.changed', { time: moment(changedAt) })
    : t('host.scanTimeUnknown');
  const prompt =
    isList(kind) && t(`host.search.${kind}`, { count: items.length });

  return (
    <>
      <ChipRow reveal={KINDS.indexOf(kind)}>
        {KINDS.map(choice => (
          <Chip
            key={choice}
            label={t(`host.kinds.${choice}`)}
            selected={choice === kind}
            onPress={() => onKind(choice)}
          />
        ))}
      </ChipRow>
      {items.length > 0 && (
        <>
          {prompt && (
            <SearchField
              label={prompt}
              placeholder={prompt}
              value={text}
              onChangeText={onText}
            />
          )}
          <View style={styles.scan}>
            <AppText
              kind="detail"
              weight="bold"
              tone="muted"
              style={styles.time}
            >
              {scannedAt
                ? t('host.scanned', { time: moment(scannedAt) })
                : changed}
            </AppText>
            <RefreshButton result={result} />
          </View>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  scan: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: space(1),
  },
  time: { flex: 1 },
});

export default InventoryControls;
