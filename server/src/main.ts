import { readSettings, SettingsError } from './core/settings';
import { builtBrowserApp } from './pages/browser-app';
import { startBerlina } from './start';

try {
  const berlina = await startBerlina(readSettings(process.env), builtBrowserApp);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void berlina.stop());
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
