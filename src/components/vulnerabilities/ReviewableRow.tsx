import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import AppText from '../ui/AppText';
import type { GlyphName } from '../ui/Glyph';
import ListRow from '../ui/ListRow';
import RoundGlyph from '../ui/RoundGlyph';

interface ReviewableRowProps extends React.ComponentProps<typeof ListRow> {
  glyph: GlyphName;
  counts?: string;
  /** Absent where it is not known. */
  reviewed?: boolean;
}

/** What the rows of packages and of CVEs share: a line of counts, and the reviewed state. */
const ReviewableRow: React.FC<ReviewableRowProps> = ({
  glyph,
  counts,
  reviewed,
  children,
  ...row
}) => {
  const { t } = useTranslation();
  const state = reviewed ? 'reviewed' : 'unreviewed';

  return (
    <ListRow
      {...row}
      testID="vuln-row"
      titleLines={2}
      leading={
        reviewed ? (
          <RoundGlyph glyph="check" tone="good" />
        ) : (
          <RoundGlyph glyph={glyph} />
        )
      }
    >
      <View style={styles.foot}>
        {children}
        {counts ? <AppText kind="detail">{counts}</AppText> : null}
        {reviewed !== undefined && (
          <AppText kind="detail" tone={reviewed ? 'good' : 'muted'}>
            {t(`vulnerabilities.review.${state}`)}
          </AppText>
        )}
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space(2),
  },
});

export default ReviewableRow;
