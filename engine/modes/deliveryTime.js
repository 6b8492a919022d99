/**
 * Returns how long the gateway needs for requestCount requests, given GatewayClient.getTiming().
 * Only one request is in flight, so slow replies limit the rate as the global rate limit does.
 */
export function estimateDeliveryMs(requestCount, { requestIntervalMs, replyTimeMs }) {
  return requestCount * Math.max(requestIntervalMs, replyTimeMs ?? 0);
}
