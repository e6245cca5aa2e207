export interface NetworkMonitor {
  /** True only if the device reports that it has no connection. Never rejects. */
  isOffline: () => Promise<boolean>;
}
