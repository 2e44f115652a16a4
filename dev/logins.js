/** The accounts of the simulated portal. They open nothing else. */
export const LOGINS = {
  several: { email: 'several@example.com', token: 'dev-token-several' },
  one: { email: 'one@example.com', token: 'dev-token-one' },
  none: { email: 'none@example.com', token: 'dev-token-none' },
  monitorOnly: { email: 'monitor@example.com', token: 'dev-token-monitor' },
};
