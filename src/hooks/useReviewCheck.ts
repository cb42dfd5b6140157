import { useReviewCheckQuery } from '../store/inboxApi';
import { useLive, type Live } from './useLive';

/** Reopens the reviewed groups that have a new CVE. It carries on when the user opens a detail. */
export const useReviewCheck = (): Live<null> =>
  useLive(useReviewCheckQuery(), { keepRunning: true });
