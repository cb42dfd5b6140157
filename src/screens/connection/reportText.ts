import type { TFunction } from 'i18next';
import { describeFailure } from '../../localization/describeFailure';
import type {
  PassedStep,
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
  { passedSteps, failure }: TestReport,
): TestStep[] => STEPS[name].slice(passedSteps.length + (failure ? 1 : 0));

export function describePassedStep(
  t: TFunction,
  name: EndpointName,
  passedStep: PassedStep,
): string {
  switch (passedStep.step) {
    case 'reach':
      return t('connection.passed.reach', { ms: passedStep.ms });
    case 'certificate':
      return t(`connection.protection.${passedStep.protection}`);
    case 'signIn':
      return t('connection.passed.signIn');
    case 'version':
      return t('connection.passed.version', { version: passedStep.version });
    case 'data':
      return 'hosts' in passedStep
        ? t('connection.passed.hosts', { count: passedStep.hosts })
        : t(
            `connection.passed.found.${
              passedStep.found.length > 1
                ? 'both'
                : passedStep.found[0] ?? 'none'
            }`,
          );
    default:
      return t(`connection.passed.${passedStep.step}.${name}`);
  }
}

export function describeNote(
  t: TFunction,
  note: TestNote,
): { title: string; body: string } {
  switch (note.kind) {
    case 'canWrite':
    case 'someHosts':
      return {
        title: t(`connection.note.${note.kind}.title`),
        body: t(`connection.note.${note.kind}.body`),
      };
    default:
      return describeFailure(t, note);
  }
}
