/** What the writes to one bulb imply about it, beyond the state in the light cache. */
import { getRequestedOn, hasColor } from './lightCommand';
import { FADE_MARGIN_MS } from './planRequests';

function isColorFade(request) {
  return request.fadeMs > 0 && hasColor(request);
}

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
    this.lastSlotMs = slotMs;
    if (getRequestedOn(request) === !light.on) this.isSwitchUnconfirmed = true;
    if (isColorFade(request)) this.colorFadeEndMs = slotMs + request.fadeMs + FADE_MARGIN_MS;
    if (request.bri === 0) this.lastLitBrightness = light.brightness;
    const defersBrightness = remainingRequests.some(({ bri }) => bri !== undefined);
    this.deferralCount = defersBrightness ? this.deferralCount + 1 : 0;
  }

  recordReply(request) {
    this.unansweredCount -= 1;
    const on = getRequestedOn(request);
    if (on !== undefined) this.isSwitchUnconfirmed = !on && this.lastSlotMs < this.colorFadeEndMs;
    // After a retransmission, the fade began with the reply and not with the slot.
    const fadeEndMs = performance.now() + (request.fadeMs ?? 0);
    if (isColorFade(request)) this.colorFadeEndMs = Math.max(this.colorFadeEndMs, fadeEndMs);
    if (request.bri === undefined) return;
    this.brightnessFadeEndMs = fadeEndMs;
    this.unansweredCount = 0;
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
