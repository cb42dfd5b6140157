import type { TFunction } from 'i18next';
import {
  describeDaemon,
  describeFailure,
} from '../../localization/describeFailure';
import { isVerified } from '../../rules/connection/endpoint';
import type {
  PassedStep,
  TestedData,
  TestNote,
  TestReport,
  TestStep,
} from '../../types/connectionTest';
import type { EndpointName } from '../../types/transport';
import { joinFacts } from '../../utils/format';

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

export const missesData = (passed: PassedStep): boolean =>
  'unread' in passed && passed.unread.length > 0;

/** Whether the test went on from this step without having shown it to be right. */
export function isDoubtful(passed: PassedStep): boolean {
  switch (passed.step) {
    case 'certificate':
      return !isVerified(passed.protection);
    case 'read':
      return passed.unconfirmed === true;
    default:
      return (
        missesData(passed) || ('found' in passed && passed.found.length === 0)
      );
  }
}

const whichOf = (data: TestedData[]): TestedData | 'both' | undefined =>
  data.length > 1 ? 'both' : data[0];

function describeData(t: TFunction, found: TestedData[], unread: TestedData[]) {
  const [has, lacks] = [whichOf(found), whichOf(unread)];
  return lacks
    ? joinFacts(
        t(`connection.passed.unread.${lacks}`),
        has && t(`connection.passed.found.${has}`),
      )
    : t(`connection.passed.found.${has ?? 'none'}`);
}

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
        : describeData(t, passedStep.found, passedStep.unread);
    case 'read':
      return t(
        passedStep.unconfirmed
          ? 'connection.passed.unconfirmed'
          : `connection.passed.read.${name}`,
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
    case 'daemonTrouble':
      return {
        title: t('connection.note.daemonTrouble.title'),
        body: t('connection.note.daemonTrouble.body', {
          daemons: note.daemons
            .map(daemon => describeDaemon(t, daemon))
            .join(''),
        }),
      };
    default:
      return describeFailure(t, note);
  }
}
