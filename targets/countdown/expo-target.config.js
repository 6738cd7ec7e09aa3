/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'SureriseCountdown',
  displayName: config.name,
  bundleIdentifier: '.countdown',
  deploymentTarget: config.ios.deploymentTarget,
});
