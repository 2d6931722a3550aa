module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/common'],
  moduleNameMapper: { '^axios$': require.resolve('axios') },
};
