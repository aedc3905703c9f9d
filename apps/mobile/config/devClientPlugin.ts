import type { ExpoConfig } from 'expo/config';
import { withRunOnce } from 'expo/config-plugins';

/**
 * Prebuild applies the plugin of expo-dev-client whenever it can resolve the package, which npm
 * hoists from dev/mobile. Marking the plugin as run keeps its local network permission and URL
 * scheme out of the release.
 */
export function skipDevClientPlugin(config: ExpoConfig): ExpoConfig {
  return withRunOnce(config, {
    name: 'expo-dev-client',
    plugin: unchangedConfig => unchangedConfig,
  });
}
