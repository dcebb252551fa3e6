/** Runs the jobs that share a key one after another, in the order asked. */
export class QueueByKey {
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  async run<Result>(key: string, job: () => Promise<Result>): Promise<Result> {
    const turn = this.lastInLine.get(key)?.then(job, job) ?? job();
    this.lastInLine.set(key, turn);
    try {
      return await turn;
    } finally {
      if (this.lastInLine.get(key) === turn) {
        this.lastInLine.delete(key);
      }
    }
  }
}
