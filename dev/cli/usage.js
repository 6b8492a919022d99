/** Distinct from 1, with which the probe reports an error of the gateway. */
const USAGE_EXIT_CODE = 2;

/** Returns the result of `parseOptions()`. Exits with `usage` if it throws or --help is given. */
export function parseOptionsOrExit(usage, parseOptions) {
  if (process.argv.includes('--help')) {
    console.log(usage);
    process.exit(0);
  }
  try {
    return parseOptions();
  } catch (error) {
    console.error(`${error.message}\n${usage}`);
    return process.exit(USAGE_EXIT_CODE);
  }
}
