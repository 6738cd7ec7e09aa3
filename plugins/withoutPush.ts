import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications adds the push entitlement, but our one notice is local. Mods run in the
 * reverse of their order in the app config, so this plugin is listed before that one.
 */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
