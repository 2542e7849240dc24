/** A base class for state that React reads through `useSyncExternalStore`. */
export class Observable {
  private readonly listeners = new Set<() => void>();

  /** Returns a function that removes `listener`. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
