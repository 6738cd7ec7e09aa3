import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** On Android, AsyncStorage refuses writes past 6 MB, which ten years of stacked alarms pass. */
const withStorageLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', String(megabytes));
    return mod;
  });

export default withStorageLimit;
