export default {
  'mood.policy.always': 'Always',
  'mood.policy.never': 'Never',
  'mood.policy.sometimes': 'Sometimes',
  'mood.policy.frequent': 'Frequent',
  'mood.shakeResult': 'Shuffled. Same color on all bulbs: %{policy}',
};
