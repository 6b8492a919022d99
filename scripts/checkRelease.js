/**
 * Refuses a production build whose feedback form would have no recipient. EAS runs it for every
 * profile and sets EAS_BUILD_PROFILE; without that variable it checks for production.
 */
const { z } = require('zod');

// RFC 2606 reserves these domains, so mail to them reaches nobody.
const RESERVED_DOMAIN_PATTERN = /[@.](example(\.(com|net|org))?|invalid|localhost|test)$/i;

const recipientSchema = z
  .email('must be an email address')
  .refine((address) => !RESERVED_DOMAIN_PATTERN.test(address), 'must not use a reserved domain');

function checkRelease(profile, recipient) {
  if (profile !== 'production') {
    console.log(`Release check skipped for the ${profile} profile`);
    return;
  }
  const { error } = recipientSchema.safeParse(recipient);
  if (error) {
    console.error(`EXPO_PUBLIC_FEEDBACK_EMAIL ${error.issues[0].message}, got "${recipient}"`);
    process.exitCode = 1;
    return;
  }
  console.log(`Release check passed: feedback goes to ${recipient}`);
}

checkRelease(
  process.env.EAS_BUILD_PROFILE || 'production',
  process.env.EXPO_PUBLIC_FEEDBACK_EMAIL ?? '',
);
