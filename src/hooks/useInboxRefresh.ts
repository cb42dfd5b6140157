import { useInboxRefreshQuery } from '../store/inboxApi';
import type { InboxRefresh } from '../types/inbox';
import { useLive, type Live } from './useLive';

/** Fills the Inbox. Screens that use it share one refresh, which carries on when the user leaves. */
export const useInboxRefresh = (): Live<InboxRefresh> =>
  useLive(useInboxRefreshQuery(), { keepRunning: true });
