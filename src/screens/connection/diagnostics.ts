import type { TFunction } from 'i18next';
import { version } from '../../../package.json';
import { describeFailure } from '../../localization/describeFailure';
import { partsOf } from '../../rules/connection/endpoint';
import type { Connection } from '../../types/connection';
import type { TestReport } from '../../types/connectionTest';
import {
  describeNote,
  describePassedStep,
  isDoubtful,
  stepsLeft,
} from './reportText';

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
      ...report.passedSteps.map(passedStep =>
        t(
          `connection.diagnostics.${
            isDoubtful(passedStep) ? 'doubtful' : 'passed'
          }`,
          {
            text: describePassedStep(t, name, passedStep),
          },
        ),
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
