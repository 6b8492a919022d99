/** A job in the command queue for one read or ping. It has the interface of LightJob. */
import { JOB_PRIORITY } from './jobPriority';

export class ReadJob {
  isPending = true;
  canExpire = false;
  dueMs = performance.now();

  /** `read(connection)` makes the request, and `result` is the promise of its reply. */
  constructor(read, { priority = JOB_PRIORITY.spare, spareSlotTimeoutMs = Infinity }) {
    this.read = read;
    this.priority = priority;
    this.overdueMs = this.dueMs + spareSlotTimeoutMs;
    this.result = new Promise((resolve, reject) => {
      this.resolve = resolve;
      this.reject = reject;
    });
  }

  async sendRequest(connection) {
    this.resolve(await this.read(connection));
    this.isPending = false;
  }

  handleErrorReply(error) {
    this.cancel(error);
  }

  cancel(error) {
    this.isPending = false;
    this.reject(error);
  }
}
