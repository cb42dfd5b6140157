import React from 'react';
import { useTranslation } from 'react-i18next';
import { useCapabilities } from '../../hooks/query/useApp';
import { bandOf } from '../../rules/severity';
import type { BandRange } from '../../types/alert';
import ButtonRow from '../ui/ButtonRow';
import Chip from '../ui/Chip';
import OptionRow from '../ui/OptionRow';
import SectionHeading from '../ui/SectionHeading';
import Sheet from '../ui/Sheet';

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

  const { bands, numbered } = useCapabilities();
  const pick = (level: number) => () => {
    onPick(level);
    onClose();
  };

  return (
    <Sheet title={t('alerts.level.title')} onClose={onClose}>
      {[...bands].reverse().map(range => {
        const name = t(`common.severity.${range.band}`);
        return numbered ? (
          <React.Fragment key={name}>
            <SectionHeading flush title={name} />
            <ButtonRow>
              {levelsOf(range).map(level => (
                <Chip
                  key={level}
                  label={String(level)}
                  selected={level === minLevel}
                  onPress={pick(level)}
                />
              ))}
            </ButtonRow>
          </React.Fragment>
        ) : (
          <OptionRow
            key={name}
            label={name}
            selected={range.band === bandOf(minLevel, bands)}
            onPress={pick(range.minLevel)}
          />
        );
      })}
    </Sheet>
  );
};

export default LevelSheet;
