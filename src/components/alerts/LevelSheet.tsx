import React from 'react';
import { useTranslation } from 'react-i18next';
import { NUMERIC_BANDS } from '../../rules/severity';
import type { BandRange } from '../../types/alert';
import ButtonRow from '../ui/ButtonRow';
import Chip from '../ui/Chip';
import SectionHeading from '../ui/SectionHeading';
import Sheet from '../ui/Sheet';

const LOWEST_FIRST = [...NUMERIC_BANDS].reverse();

function levelsOf({ minLevel, maxLevel = minLevel }: BandRange): number[] {
  return Array.from(
    { length: maxLevel - minLevel + 1 },
    (_, step) => minLevel + step,
  );
}

interface LevelSheetProps {
  minLevel: number;
  onPick(minLevel: number): void;
  onClose(): void;
}

const LevelSheet: React.FC<LevelSheetProps> = ({
  minLevel,
  onPick,
  onClose,
}) => {
  const { t } = useTranslation();

  return (
    <Sheet title={t('alerts.level.title')} onClose={onClose}>
      {LOWEST_FIRST.map(range => (
        <React.Fragment key={range.band}>
          <SectionHeading flush title={t(`common.severity.${range.band}`)} />
          <ButtonRow>
            {levelsOf(range).map(level => (
              <Chip
                key={level}
                label={String(level)}
                selected={level === minLevel}
                onPress={() => {
                  onPick(level);
                  onClose();
                }}
              />
            ))}
          </ButtonRow>
        </React.Fragment>
      ))}
    </Sheet>
  );
};

export default LevelSheet;
