import { spawnSync } from 'node:child_process';

function runReleaseCheck(env) {
  return spawnSync(process.execPath, [require.resolve('../checkRelease')], {
    env,
    encoding: 'utf8',
  });
}

it('accepts a production build with a feedback address', () => {
  const { status } = runReleaseCheck({
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_FEEDBACK_EMAIL: 'feedback@glimbeat.app',
  });

  expect(status).toBe(0);
});

it.each([
  ['', 'must be an email address, got ""'],
  ['feedback', 'must be an email address, got "feedback"'],
  ['me@example.com', 'must not use a reserved domain, got "me@example.com"'],
])('refuses a production build with the address "%s"', (address, expectedReason) => {
  const result = runReleaseCheck({
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_FEEDBACK_EMAIL: address,
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: `EXPO_PUBLIC_FEEDBACK_EMAIL ${expectedReason}\n`,
  });
});

it('checks for production when no profile is set', () => {
  expect(runReleaseCheck({}).status).toBe(1);
});

it.each(['development', 'preview'])('accepts a %s build without an address', (profile) => {
  expect(runReleaseCheck({ EAS_BUILD_PROFILE: profile }).status).toBe(0);
});
