/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = () => ({
  type: 'watch',
  name: 'SorrelWatch',
  displayName: 'Sorrel',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  images: { LeafMark: '../../assets/watch-mark.png' },
  frameworks: ['HealthKit'],
  entitlements: { 'com.apple.developer.healthkit': true },
});
