import { Platform } from 'react-native';

/** Removes `?scenario=` from the address, so that a reload keeps the data instead of seeding it again. */
function takeScenarioName(): string | null {
  const url = new URL(window.location.href);
  const name = url.searchParams.get('scenario');
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return name;
}

export const URL_SCENARIO_NAME = Platform.OS === 'web' ? takeScenarioName() : null;
