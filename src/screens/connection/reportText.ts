import type { TFunction } from 'i18next';
import { describeFailure } from '../../localization/describeFailure';
import type {
  Finding,
  TestNote,
  TestReport,
  TestStep,
} from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';

const STEPS: Record<EndpointName, TestStep[]> = {
  manager: [
    'reach',
    'certificate',
    'service',
    'signIn',
    'version',
    'read',
    'data',
  ],
  indexer: ['reach', 'certificate', 'service', 'signIn', 'read', 'data'],
};

/** The steps that have neither passed nor failed. */
export const stepsLeft = (
  name: EndpointName,
  { findings, failure }: TestReport,
): TestStep[] => STEPS[name].slice(findings.length + (failure ? 1 : 0));

export function describeFinding(
  t: TFunction,
  name: EndpointName,
  finding: Finding,
): string {
  switch (finding.step) {
    case 'reach':
      return t('connection.passed.reach', { ms: finding.ms });
    case 'certificate':
      return t(`connection.protection.${finding.protection}`);
    case 'signIn':
      return t('connection.passed.signIn');
    case 'version':
      return t('connection.passed.version', { version: finding.version });
    case 'data':
      return 'hosts' in finding
        ? t('connection.passed.hosts', { count: finding.hosts })
        : t(
            `connection.passed.found.${
              finding.found.length > 1 ? 'both' : finding.found[0] ?? 'none'
            }`,
          );
    default:
      return t(`connection.passed.${finding.step}.${name}`);
  }
}

export function describeNote(
  t: TFunction,
  note: TestNote,
): { title: string; body: string } {
  switch (note.kind) {
    case 'canWrite':
    case 'someHosts':
    case 'hostsOnly':
      return {
        title: t(`connection.note.${note.kind}.title`),
        body: t(`connection.note.${note.kind}.body`),
      };
    default:
      return describeFailure(t, note);
  }
}
