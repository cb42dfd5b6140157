import type { TFunction } from 'i18next';
import { version } from '../../../package.json';
import { describeFailure } from '../../localization/describeFailure';
import type { Connection } from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import { partsOf } from '../../utils/connection';
import { describeFinding, describeNote, stepsLeft } from './reportText';

/** The test's steps as text for a colleague. Of the connection it reads only the addresses. */
export function diagnostics(
  t: TFunction,
  platform: string,
  connection: Connection,
  reports: Partial<Connection<TestReport>>,
): string {
  const sections = partsOf(reports).map(([name, report]) =>
    [
      `${t(`connection.${name}.title`)}: ${connection[name]?.url}`,
      ...report.findings.map(finding =>
        t('connection.diagnostics.passed', {
          text: describeFinding(t, name, finding),
        }),
      ),
      ...(report.failure
        ? [
            t(
              'connection.diagnostics.failed',
              describeFailure(t, report.failure),
            ),
          ]
        : []),
      ...stepsLeft(name, report).map(step =>
        t('connection.diagnostics.waiting', {
          text: t(`connection.step.${step}`),
        }),
      ),
      ...report.notes.map(note =>
        t('connection.diagnostics.note', describeNote(t, note)),
      ),
    ].join('\n  '),
  );

  return [
    t('connection.diagnostics.heading', { version, platform }),
    ...sections,
  ].join('\n\n');
}
