/** Opens the client certificates that are made for the stand-in servers. */
export const CLIENT_CERTIFICATE_PASSWORD = 'Lookout-4-certificate';

/** The accounts of the stand-in servers. They open nothing else. */
export const LOGINS = {
  manager: {
    readonly: { username: 'phone-readonly', password: 'Lookout-4-manager' },
    administrator: { username: 'operator', password: 'Lookout-4-operator' },
    /** May read the agents of one group, and neither inventory nor health. */
    oneGroup: { username: 'web-team', password: 'Lookout-4-web' },
    noRole: { username: 'no-role', password: 'Lookout-4-nothing' },
    accented: { username: 'accented', password: 'Wächter: 4 türme ' },
  },
  indexer: {
    readonly: { username: 'phone-reader', password: 'Lookout-4-indexer' },
    /** May search, but gets a 403 on cluster health. */
    searchOnly: { username: 'search-only', password: 'Lookout-4-search' },
    noRole: { username: 'no-role', password: 'Lookout-4-nothing' },
    accented: { username: 'accented', password: 'Wächter: 4 € 塔 ' },
  },
} as const;
