import type { Api } from '../api/Api';

/** Tells the server's time from a monotonic clock, so the phone's own clock may be wrong or change. */
export class ServerClock {
  private offset: Promise<number> | undefined;

  constructor(private readonly api: Api) {}

  /** Resolves to a lower bound of the server's time at the call, or to null when it is unreachable. */
  async getServerTime(): Promise<number | null> {
    const calledAt = performance.now();
    this.offset ??= this.api
      .callOperation('project.getServerTime', {})
      .then(serverTime => serverTime - performance.now());
    try {
      return Math.floor(calledAt + (await this.offset));
    } catch {
      this.offset = undefined;
      return null;
    }
  }
}
