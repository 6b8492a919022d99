/**
 * One bulb's job in the command queue. It holds only the newest command, which bounds the queue.
 * The command is planned when its turn comes, because only then is the bulb's state known.
 */
import { hasColor, isInstantOff, isSwitchingOn, mergeCommands } from './lightCommand';
import { FADE_MARGIN_MS, planRequests } from './planRequests';
import { LIGHT_INTERVAL_MS } from './rateLimiter';

const EXPIRY_MS = 250;
const MAX_REFUSAL_COUNT = 3;

export class LightJob {
  /** `{ command, queuedMs, remainingRequests }`; the last is null until one is acknowledged. */
  pending = null;
  /** What an expiring command replaced. It becomes pending again if that command expires. */
  fallback = null;
  /** A color that was set while the bulb was off, kept for the command that switches it on. */
  deferredColor = null;
  /** When the mode has announced its next command. */
  nextCommandMs = -Infinity;
  lastSlotMs = -Infinity;
  /** The end of the last color fade, with its margin. */
  colorFadeEndMs = -Infinity;
  /** The cached brightness is not trusted during a brightness fade or after a write without reply. */
  uncertainUntilMs = -Infinity;
  deferralCount = 0;
  refusalCount = 0;

  constructor(lightId, { lightCache, getFadeStepMs, onFailure }) {
    this.lightId = lightId;
    this.lightCache = lightCache;
    this.getFadeStepMs = getFadeStepMs;
    this.onFailure = onFailure;
  }

  get isPending() {
    return this.pending !== null;
  }

  get isUrgent() {
    return Boolean(this.pending?.command.isUrgent);
  }

  /** Only the first request of a beat is on the beat. The others wait for a spare slot. */
  get needsSpareSlot() {
    return Boolean(this.pending.command.expires && this.pending.remainingRequests);
  }

  get dueMs() {
    const { command, queuedMs, remainingRequests } = this.pending;
    const limitMs = Math.max(queuedMs, this.lastSlotMs + LIGHT_INTERVAL_MS);
    const interruptsFade = !remainingRequests && isInstantOff(command);
    return interruptsFade ? limitMs : Math.max(limitMs, this.colorFadeEndMs);
  }

  setCommand(newCommand) {
    const previous = this.pending?.command;
    let command = mergeCommands(previous, newCommand);
    const isOff = previous?.on === false || !this.lightCache.getLight(this.lightId).on;
    if (isSwitchingOn(command)) {
      command = mergeCommands(this.deferredColor, command);
      this.deferredColor = null;
    } else if (isOff && command.on === undefined) {
      this.deferredColor = { xy: command.xy, mired: command.mired };
      return;
    }

    if (!command.expires) this.fallback = null;
    else if (!previous?.expires) this.fallback = this.pending;
    const queuedMs = performance.now();
    this.pending = { command, queuedMs, remainingRequests: null };
    this.nextCommandMs = queuedMs + (command.nextCommandInMs ?? -Infinity);
  }

  cancel() {
    this.pending = null;
    this.fallback = null;
    this.deferredColor = null;
    this.nextCommandMs = -Infinity;
  }

  /** Returns the requests to send, or none if the command expired or changes nothing. */
  prepareRequests(nowMs) {
    const { command, queuedMs, remainingRequests } = this.pending;
    const isExpired = command.expires && !remainingRequests && nowMs - queuedMs > EXPIRY_MS;
    const requests = isExpired ? [] : (remainingRequests ?? this.planCommand(nowMs));
    if (requests.length === 0) this.pending = isExpired ? this.fallback : null;
    this.fallback = null;
    return requests;
  }

  planCommand(nowMs) {
    const { command, queuedMs } = this.pending;
    // Time spent waiting for the last fade comes off this one, so that a late bulb catches up.
    const waitedMs = Math.max(0, this.colorFadeEndMs - queuedMs);
    const requests = planRequests(
      { ...command, nextCommandInMs: (command.nextCommandInMs ?? Infinity) - waitedMs },
      {
        ...this.lightCache.getLight(this.lightId),
        isColorFading: nowMs < this.colorFadeEndMs,
        isUncertain: nowMs < this.uncertainUntilMs,
        deferralCount: this.deferralCount,
        fadeStepMs: this.getFadeStepMs(),
      },
    );
    const defersBrightness = requests.findIndex(({ bri }) => bri !== undefined) > 0;
    this.deferralCount = defersBrightness ? this.deferralCount + 1 : 0;
    return requests;
  }

  /** Returns the promise of one request, or null if there was nothing to send. */
  sendRequest(connection, slotMs) {
    const requests = this.prepareRequests(performance.now());
    return requests.length > 0 ? this.writeFirstRequest(connection, slotMs, requests) : null;
  }

  async writeFirstRequest(connection, slotMs, [request, ...remainingRequests]) {
    const { pending } = this;
    const { bri, fadeMs = 0 } = request;
    const fadesColor = fadeMs > 0 && hasColor(request);
    this.lastSlotMs = slotMs;
    if (fadesColor) this.colorFadeEndMs = slotMs + fadeMs + FADE_MARGIN_MS;
    if (bri !== undefined) this.uncertainUntilMs = Infinity;

    await connection.writeLight(this.lightId, request);

    // After a retransmission, the fade began with the reply and not with the slot.
    const fadeEndMs = performance.now() + fadeMs;
    if (fadesColor) this.colorFadeEndMs = Math.max(this.colorFadeEndMs, fadeEndMs);
    if (bri !== undefined) {
      this.uncertainUntilMs = fadeEndMs;
      this.deferralCount = 0;
    }
    this.refusalCount = 0;
    pending.remainingRequests = remainingRequests;
    if (this.pending === pending && remainingRequests.length === 0) this.pending = null;
    this.lightCache.applyWrite(this.lightId, request);
  }

  /** A refused command stays pending, so it is sent again after the back-off. */
  handleErrorReply({ code }) {
    this.refusalCount += 1;
    if (code === 'refused' && this.refusalCount < MAX_REFUSAL_COUNT) return;
    this.refusalCount = 0;
    this.cancel();
    this.onFailure(this.lightId, code);
  }
}
