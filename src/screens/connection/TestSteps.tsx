import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button, { type Action } from '../../components/ui/Button';
import Divider from '../../components/ui/Divider';
import Notice from '../../components/ui/Notice';
import StatusLine, { STATUS_STYLES } from '../../components/ui/StatusLine';
import { useRuntime } from '../../hooks/query/useApp';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { describeFailure } from '../../localization/describeFailure';
import { isVerified } from '../../rules/connection/endpoint';
import { space } from '../../styles/tokens';
import type { EndpointSettings } from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';
import { joinFacts } from '../../utils/format';
import CertificateSheet from './CertificateSheet';
import { describeNote, describePassedStep, stepsLeft } from './reportText';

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
  const { device } = useRuntime();
  const [reviewing, setReviewing] = useState(false);
  const { passedSteps, failure, notes, running } = report;
  const words = failure && describeFailure(t, failure);
  const certificate =
    failure && 'certificate' in failure ? failure.certificate : undefined;

  useAnnouncement(
    running
      ? undefined
      : joinFacts(
          t(`connection.${name}.title`),
          words?.title ?? t('connection.ok'),
        ),
  );

  const remedy = (action: Action) => (
    <Button {...action} style={styles.remedy} />
  );

  return (
    <View testID={`${name}-test`} aria-live="polite" style={styles.steps}>
      <Divider />
      {passedSteps.map(passedStep => (
        <StatusLine
          key={passedStep.step}
          minor
          mark={
            passedStep.step === 'certificate' &&
            !isVerified(passedStep.protection)
              ? STATUS_STYLES.doubtful
              : STATUS_STYLES.good
          }
          title={describePassedStep(t, name, passedStep)}
        />
      ))}
      {words && (
        <StatusLine
          mark={STATUS_STYLES.bad}
          title={words.title}
          details={[words.body]}
        >
          {certificate &&
            remedy({
              label: t('connection.certificate.review'),
              onPress: () => setReviewing(true),
            })}
          {failure.kind === 'localNetworkDenied' &&
            remedy({
              label: t('failures.openSystemSettings'),
              onPress: device.openSystemSettings,
            })}
        </StatusLine>
      )}
      {stepsLeft(name, report).map((step, place) => (
        <StatusLine
          key={step}
          minor
          mark={running && place === 0 ? undefined : STATUS_STYLES.notYet}
          title={t(`connection.step.${step}`)}
        />
      ))}
      {!running && !failure && (
        <Notice {...STATUS_STYLES.good} title={t('connection.ok')} />
      )}
      {notes
        .map(note => describeNote(t, note))
        .map(note => (
          <Notice
            key={note.title}
            tone="caution"
            glyph="information-outline"
            {...note}
          />
        ))}
      {reviewing && certificate && (
        <CertificateSheet
          certificate={certificate}
          endpoint={endpoint}
          onClose={() => setReviewing(false)}
          onTrust={pins => {
            setReviewing(false);
            onTrust(pins);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  steps: { gap: space(2) },
  remedy: { alignSelf: 'flex-start', marginTop: space(1.5) },
});

export default TestSteps;
