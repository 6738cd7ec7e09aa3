import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Installing expo-notifications adds the push entitlement, but our one notice is local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
