import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Divider from '../../components/ui/Divider';
import Notice from '../../components/ui/Notice';
import StatusLine, { STATUS_STYLES } from '../../components/ui/StatusLine';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { describeFailure } from '../../localization/describeFailure';
import { space } from '../../styles/tokens';
import type { EndpointSettings } from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';
import { joinFacts } from '../../utils/format';
import FailureLine from './FailureLine';
import {
  describeNote,
  describePassedStep,
  isDoubtful,
  missesData,
  stepsLeft,
} from './reportText';
import ScrollTarget from './ScrollTarget';

interface TestStepsProps {
  name: EndpointName;
  endpoint: EndpointSettings;
  report: TestReport;
  onTrust(pins: string[]): void;
}

/** One endpoint's test, step by step, ending in OK or in one error with its remedy. */
const TestSteps: React.FC<TestStepsProps> = ({
  name,
  endpoint,
  report,
  onTrust,
}) => {
  const { t } = useTranslation();
  const { passedSteps, failure, notes, running } = report;
  const verdict = passedSteps.some(missesData)
    ? {
        ...STATUS_STYLES.doubtful,
        title: t('connection.partlyOk.title'),
        body: t('connection.partlyOk.body'),
      }
    : { ...STATUS_STYLES.good, title: t('connection.ok') };
  const { title } = failure ? describeFailure(t, failure) : verdict;
  useAnnouncement(
    running ? undefined : joinFacts(t(`connection.${name}.title`), title),
  );

  const left = stepsLeft(name, report).map(step =>
    t(`connection.step.${step}`),
  );
  const underWay = running ? left.shift() : undefined;

  return (
    <View testID={`${name}-test`} aria-live="polite" style={styles.steps}>
      <Divider />
      {passedSteps.map(passedStep => (
        <StatusLine
          key={passedStep.step}
          minor
          mark={STATUS_STYLES[isDoubtful(passedStep) ? 'doubtful' : 'good']}
          title={describePassedStep(t, name, passedStep)}
        />
      ))}
      <ScrollTarget ids={[`${name} result`]} style={styles.steps}>
        {underWay && <StatusLine minor title={underWay} />}
        {failure && (
          <FailureLine
            failure={failure}
            endpoint={endpoint}
            onTrust={onTrust}
          />
        )}
        {!running && !failure && <Notice {...verdict} />}
        {!running &&
          notes.map((note, place) => (
            <Notice
              key={place}
              tone="caution"
              glyph="information-outline"
              {...describeNote(t, note)}
            />
          ))}
      </ScrollTarget>
      {left.map(step => (
        <StatusLine key={step} minor mark={STATUS_STYLES.notYet} title={step} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ steps: { gap: space(2) } });

export default TestSteps;
