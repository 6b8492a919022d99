/**
 * One bulb's job in the command queue. It holds only the newest command, which bounds the queue.
 * The command is planned when its turn comes, because only then is the bulb's state known.
 */
import { JOB_PRIORITY } from './jobPriority';
import { isInstantOff, isSwitchingOn, mergeCommands } from './lightCommand';
import { planRequests } from './planRequests';
import { LIGHT_INTERVAL_MS } from './rateLimiter';
import { WriteHistory } from './writeHistory';

const EXPIRY_MS = 250;
/** After a longer outage a command is obsolete, and could switch a bulb on unexpectedly. */
const MAX_COMMAND_AGE_MS = 10 * 60_000;
const MAX_REFUSAL_COUNT = 3;
/** About 30 s of back-off. */
const MAX_URGENT_REFUSAL_COUNT = 16;

export class LightJob {
  /**
   * `{ command, queuedMs, queuedAt, remainingRequests }`. queuedAt is on the wall clock, which also
   * runs while the phone sleeps. remainingRequests is null until a request is acknowledged.
   */
  pending = null;
  /** What an expiring command replaced. It becomes pending again if that command expires. */
  fallback = null;
  /** A color that was set while the bulb was off, kept for the command that switches it on. */
  deferredColor = null;
  /** When the mode has announced its next command. */
  nextCommandMs = -Infinity;
  history = new WriteHistory();
  refusalCount = 0;

  constructor(lightId, { lightCache, rateLimiter, admitFlash, getFadeStepMs, onFailure }) {
    this.lightId = lightId;
    this.lightCache = lightCache;
    this.rateLimiter = rateLimiter;
    this.admitFlash = admitFlash;
    this.getFadeStepMs = getFadeStepMs;
    this.onFailure = onFailure;
  }

  get light() {
    return this.lightCache.getLight(this.lightId);
  }

  get isPending() {
    return this.pending !== null;
  }

  get canExpire() {
    return Boolean(this.pending?.command.expires && !this.pending.remainingRequests);
  }

  get priority() {
    const { isUrgent, expires } = this.pending?.command ?? {};
    if (isUrgent) return JOB_PRIORITY.urgent;
    // Only the first request of a beat is on the beat.
    return expires && !this.canExpire ? JOB_PRIORITY.spare : JOB_PRIORITY.regular;
  }

  get dueMs() {
    const { command, queuedMs, remainingRequests } = this.pending;
    const limitMs = Math.max(queuedMs, this.history.lastSlotMs + LIGHT_INTERVAL_MS);
    const interruptsFade = !remainingRequests && isInstantOff(command);
    return interruptsFade ? limitMs : Math.max(limitMs, this.history.colorFadeEndMs);
  }

  setCommand(newCommand) {
    const previous = this.pending?.command;
    let command = mergeCommands(previous, newCommand);
    const isOff = previous?.on === false || !this.light.on;
    if (isSwitchingOn(command)) {
      command = mergeCommands(this.deferredColor, command);
      this.deferredColor = null;
    } else if (isOff && command.on === undefined) {
      this.deferredColor = { xy: command.xy, mired: command.mired };
      return;
    }

    if (!command.expires) this.fallback = null;
    else if (!previous?.expires) this.fallback = this.pending;
    // Above the standard rate the gateway can have a backlog, and would drop an urgent command.
    const earliestMs = command.isUrgent ? this.rateLimiter.getBacklogEndMs() : -Infinity;
    const queuedMs = Math.max(performance.now(), earliestMs);
    this.pending = { command, queuedMs, queuedAt: Date.now(), remainingRequests: null };
    this.nextCommandMs = queuedMs + (command.nextCommandInMs ?? -Infinity);
  }

  cancel() {
    this.pending = null;
    this.fallback = null;
    this.deferredColor = null;
    this.refusalCount = 0;
    this.nextCommandMs = -Infinity;
  }

  get isDeliverable() {
    const { command, queuedAt } = this.pending;
    if (!this.light || !(this.light.reachable || command.isUrgent)) return false;
    return isInstantOff(command) || Date.now() - queuedAt <= MAX_COMMAND_AGE_MS;
  }

  /** Returns the requests to send, or none if the command is of no use any more. */
  prepareRequests(nowMs) {
    const { queuedMs, remainingRequests } = this.pending;
    const isExpired =
      this.canExpire && (nowMs - queuedMs > EXPIRY_MS || !this.admitFlash(queuedMs, nowMs));
    const isSkipped = isExpired || !this.isDeliverable;
    const requests = isSkipped ? [] : (remainingRequests ?? this.planCommand(nowMs));
    if (requests.length === 0) this.pending = isExpired ? this.fallback : null;
    this.fallback = null;
    return requests;
  }

  planCommand(nowMs) {
    const { command, queuedMs } = this.pending;
    // Time spent waiting for the last fade comes off this one, so that a late bulb catches up.
    const waitedMs = Math.max(0, this.history.colorFadeEndMs - queuedMs);
    return planRequests(
      { ...command, nextCommandInMs: (command.nextCommandInMs ?? Infinity) - waitedMs },
      { ...this.light, ...this.history.getLightState(nowMs), fadeStepMs: this.getFadeStepMs() },
    );
  }

  /** Returns the promise of one request, or null if there was nothing to send. */
  sendRequest(connection, slotMs) {
    const requests = this.prepareRequests(performance.now());
    return requests.length > 0 ? this.writeFirstRequest(connection, slotMs, requests) : null;
  }

  async writeFirstRequest(connection, slotMs, [request, ...remainingRequests]) {
    const { pending } = this;
    this.history.recordWrite({ request, remainingRequests, slotMs, light: this.light });
    await connection.writeLight(this.lightId, request);
    this.history.recordReply(request, this.rateLimiter.estimateArrivalMs());
    this.refusalCount = 0;
    pending.remainingRequests = remainingRequests;
    if (this.pending === pending && remainingRequests.length === 0) this.pending = null;
    this.lightCache.applyWrite(this.lightId, request);
  }

  /** A refused command stays pending, so it is sent again after the back-off. */
  handleErrorReply({ code }) {
    this.refusalCount += 1;
    const maxCount = this.pending?.command.isUrgent ? MAX_URGENT_REFUSAL_COUNT : MAX_REFUSAL_COUNT;
    if (code === 'refused' && this.refusalCount < maxCount) return;
    this.cancel();
    this.onFailure(this.lightId, code);
  }
}
