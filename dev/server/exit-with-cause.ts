import { SettingsError } from '@berlina/server/core/settings';

export function exitWithCause(error: unknown): never {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
