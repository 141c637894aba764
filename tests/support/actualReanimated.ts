// expo-router's test setup loads Reanimated's mock, which lacks isWorkletFunction. The real module runs under Jest.
module.exports = jest.requireActual('react-native-reanimated');
