const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

// The default of 6 MB cannot hold two generations of a ten-year planner during an import.
module.exports = function withAndroidDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: '64' },
    ];
    return modConfig;
  });
};
