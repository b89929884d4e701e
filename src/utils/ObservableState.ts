/** Immutable state with listeners, in the shape that React's `useSyncExternalStore` takes. */
export class ObservableState<State extends object> {
  private readonly listeners = new Set<() => void>();
  private state: State;

  constructor(initialState: State) {
    this.state = initialState;
  }

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
