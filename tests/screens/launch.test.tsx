jest.mock('openchemlib', () => {
  throw new Error('openchemlib must not be imported before Home is drawn');
});

// In a release build expo-router imports the layout at launch, and any other route only when it is opened.
test.each(['_layout', 'index'])('app/%s loads without OpenChemLib', (routeName) => {
  expect(() => jest.requireActual(`../../app/${routeName}`)).not.toThrow();
});
