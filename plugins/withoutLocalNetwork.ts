import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/**
 * The development launcher adds these keys to find its server. Its own build step for removing
 * them declares no input, so Xcode may run it before Info.plist is written.
 */
const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
    return mod;
  });

export default withoutLocalNetwork;
