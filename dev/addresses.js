export const HOST = '127.0.0.1';

// Used when PORT is unset, so that a phone knows where to look.
export const DEFAULT_PORTS = { preview: 8080, portal: 8180, broker: 8181 };
