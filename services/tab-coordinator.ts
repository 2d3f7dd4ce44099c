/** Coordinates the app instances that share one storage: the tabs of a browser, or one on a phone. */
export interface TabCoordinator {
  /** Runs `operation` while no instance holds `lockName`, in request order. Not reentrant. */
  runExclusive<Result>(lockName: string, operation: () => Promise<Result>): Promise<Result>;
  /** Calls the listeners of `topic` in the other instances. */
  publish(topic: string): void;
  subscribe(topic: string, listener: () => void): () => void;
}
