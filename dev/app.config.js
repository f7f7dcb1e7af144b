const { expo } = require('../app.json');

// Expo Go and the browser need only the app's identity. Icons and config plugins apply to native
// builds, which start from the repository root.
const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...expo.platforms, 'web']
};
