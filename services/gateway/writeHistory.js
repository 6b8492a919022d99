/** What the writes to one bulb imply about it, beyond the state in the light cache. */
import { getRequestedOn, hasColor } from './lightCommand';
import { FADE_MARGIN_MS } from './planRequests';

export class WriteHistory {
  lastSlotMs = -Infinity;
  /** The end of the last color fade, with its margin. */
  colorFadeEndMs = -Infinity;
  brightnessFadeEndMs = -Infinity;
  /** Writes that may or may not have arrived. An acknowledged brightness resets the count. */
  unansweredCount = 0;
  isSwitchUnconfirmed = false;
  lastLitBrightness = null;
  deferralCount = 0;

  /** `light` is the cached Light before the write. */
  recordWrite({ request, remainingRequests, slotMs, light }) {
    this.unansweredCount += 1;
    this.recordStartTime(request, slotMs);
    if (getRequestedOn(request) === !light.on) this.isSwitchUnconfirmed = true;
    if (request.bri === 0) this.lastLitBrightness = light.brightness;
    const defersBrightness = remainingRequests.some(({ bri }) => bri !== undefined);
    this.deferralCount = defersBrightness ? this.deferralCount + 1 : 0;
  }

  recordReply(request, arrivalMs) {
    const on = getRequestedOn(request);
    if (on !== undefined) this.isSwitchUnconfirmed = !on && this.lastSlotMs < this.colorFadeEndMs;
    this.unansweredCount = request.bri === undefined ? this.unansweredCount - 1 : 0;
    this.recordStartTime(request, arrivalMs);
  }

  recordStartTime(request, startMs) {
    const { bri, fadeMs = 0 } = request;
    this.lastSlotMs = startMs;
    if (fadeMs > 0 && hasColor(request)) this.colorFadeEndMs = startMs + fadeMs + FADE_MARGIN_MS;
    if (bri !== undefined) this.brightnessFadeEndMs = startMs + fadeMs;
  }

  /** Returns the fields that planRequests needs beside the cached Light. */
  getLightState(nowMs) {
    return {
      isColorFading: nowMs < this.colorFadeEndMs,
      isUncertain: nowMs < this.brightnessFadeEndMs || this.unansweredCount > 0,
      isSwitchUnconfirmed: this.isSwitchUnconfirmed,
      lastLitBrightness: this.lastLitBrightness,
      deferralCount: this.deferralCount,
    };
  }
}
