import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

const LENGTH_PROPERTY =
  /^(margin|padding|inset)|^(top|right|bottom|left|fontSize|flexBasis)$|(width|height|radius|gap)$/i;
const TEXT_COMPONENTS = ['Text', 'TextInput'];

function isValidStyle(property: string, value: unknown) {
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value !== 'string') return true;
  if (/color$/i.test(property)) return processColor(value) !== undefined;
  if (LENGTH_PROPERTY.test(property)) return /^(auto|-?[\d.]+%)$/.test(value);
  // An unresolved Tamagui token or CSS variable.
  return !/^\$|var\(/.test(value);
}

/** Lists what a browser and the test renderer accept, but a phone throws on or draws wrongly. */
export function listNativeProblems() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(({ type, props, children }) => {
    const bareTexts = TEXT_COMPONENTS.includes(type) ? [] : children.filter((child) => typeof child === 'string');
    const styles = Object.entries(StyleSheet.flatten(props.style) ?? {});
    const tokenProps = Object.entries(props).filter(([, value]) => typeof value === 'string' && /^\$[a-z]/.test(value));
    const invalidEntries = [...styles.filter(([property, value]) => !isValidStyle(property, value)), ...tokenProps];
    return [
      ...bareTexts.map((text) => `${type} holds the text "${text}" outside a Text.`),
      ...invalidEntries.map(([name, value]) => `${type} has ${name}: ${value}.`),
    ];
  });
}
